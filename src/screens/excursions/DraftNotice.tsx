import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '~/components/ui/Chip';
import { Notice } from '~/components/ui/Notice';
import { getLatestFindDraft } from '~/db/findDrafts';
import { useLanguage } from '~/hooks/useLanguage';
import { useQuery } from '~/hooks/useQuery';
import { getDisplayName } from '~/lib/taxa/identification';
import { joinDetails } from '~/lib/text';
import { formatDateTime } from '~/lib/time/formatTime';

/** Offers to resume a find whose form was open when the app was terminated. */
export function DraftNotice(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const draft = useQuery(getLatestFindDraft).data;
  if (!draft) return null;

  const { excursionId, findId, identification, observedTime } = draft;
  const description = joinDetails([
    identification && getDisplayName(identification, language),
    formatDateTime(observedTime, language),
  ]);
  return (
    <Notice
      tone="warning"
      icon="document-text-outline"
      message={t('find.draftMessage', { description })}
    >
      <Chip
        icon="play"
        label={t('find.resumeDraft')}
        onPress={() => navigation.navigate('FindForm', { excursionId, findId })}
      />
    </Notice>
  );
}
