import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '~/components/ui/Chip';
import { Notice } from '~/components/ui/Notice';
import { useLocation } from '~/hooks/useLocation';
import { useServices } from '~/services/context';

/** Explains why distances are missing or imprecise. Draws nothing with full location access. */
export function LocationAccessNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { openAppSettings, openLocationSettings } = useServices().systemSettings;
  const { access, requestAccess } = useLocation();
  const [isRequested, setIsRequested] = useState(false);
  if (access === null || access === 'granted') return null;

  // `denied` also means that the system has never asked, so the request comes before Settings.
  if (access === 'denied' && !isRequested) {
    return (
      <Notice tone="warning" message={t('sites.locationNeeded')}>
        <Chip
          icon="locate"
          label={t('sites.allowLocation')}
          onPress={() => requestAccess().then(() => setIsRequested(true))}
        />
      </Notice>
    );
  }
  return (
    <Notice tone="warning" message={t(`position.problem.${access}`)}>
      <Chip
        icon="settings-outline"
        label={t('common.openSettings')}
        onPress={access === 'disabled' ? openLocationSettings : openAppSettings}
      />
    </Notice>
  );
}
