import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '~/components/ErrorNotice';
import { Button } from '~/components/ui/Button';
import { useActiveExcursion } from '~/hooks/useActiveExcursion';
import { useFeedback } from '~/hooks/useFeedback';
import { useDatabase } from '~/hooks/useRecordStorage';
import { useSetting } from '~/hooks/useSettings';
import { useSubmit } from '~/hooks/useSubmit';
import type { Site } from '~/lib/entities';
import { startVisit } from '~/operations/sites';

interface StartVisitButtonProps {
  site: Site;
  /** A first visit opens the excursion form, since later ones inherit its template and observers. */
  isFirstVisit: boolean;
}

/** Starts a visit to `site`, or returns to its active one. */
export function StartVisitButton({ site, isFirstVisit }: StartVisitButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const activeExcursion = useActiveExcursion();
  const defaultTemplateId = useSetting('defaultTemplateId');
  const defaultObservers = useSetting('defaultObservers');
  const { confirmAction } = useFeedback();
  const { submitTask, error } = useSubmit();
  const isVisiting = activeExcursion?.siteId === site.id;

  async function confirmSwitch(): Promise<boolean> {
    if (!activeExcursion || isVisiting) return true;
    return confirmAction({
      title: t('visits.switchTitle'),
      message: t('visits.switchMessage', { name: activeExcursion.name }),
      confirmLabel: t('visits.start'),
    });
  }

  async function openVisit(): Promise<void> {
    if (!(await confirmSwitch())) return;
    if (isFirstVisit) return navigation.navigate('ExcursionForm', { siteId: site.id });
    const excursionId = await startVisit(database, site, { defaultTemplateId, defaultObservers });
    navigation.navigate('Excursion', { excursionId });
  }

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        icon={isVisiting ? 'arrow-forward' : 'play'}
        label={t(isVisiting ? 'visits.continue' : 'visits.start')}
        onPress={() => submitTask(openVisit)}
      />
    </>
  );
}
