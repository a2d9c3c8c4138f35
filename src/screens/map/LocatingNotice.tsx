import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '~/components/ui/Chip';
import { Notice } from '~/components/ui/Notice';
import type { LocationAccess } from '~/lib/position/location';
import { useServices } from '~/services/context';

interface LocatingNoticeProps {
  access: LocationAccess | null;
  onCancel: () => void;
}

/** Explains why the map has not yet moved to the user's location. */
export function LocatingNotice({ access, onCancel }: LocatingNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const cancelChip = <Chip label={t('common.cancel')} onPress={onCancel} />;
  if (access !== 'denied' && access !== 'disabled') {
    return (
      <Notice icon="radio-outline" message={t('position.waiting')}>
        {cancelChip}
      </Notice>
    );
  }
  const openSettings =
    access === 'disabled' ? systemSettings.openLocationSettings : systemSettings.openAppSettings;
  return (
    <Notice tone="warning" message={t(`position.problem.${access}`)}>
      <Chip label={t('common.openSettings')} onPress={openSettings} />
      {cancelChip}
    </Notice>
  );
}
