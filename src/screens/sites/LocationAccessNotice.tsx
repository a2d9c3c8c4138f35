import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '~/components/ui/Chip';
import { Notice } from '~/components/ui/Notice';
import { useLocation } from '~/hooks/useLocation';
import { useServices } from '~/services/context';

/** Explains why distances are missing or imprecise. Draws nothing with full location access. */
export function LocationAccessNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const { access, requestAccess } = useLocation();
  if (access === null || access === 'granted') return null;

  async function requestLocation(): Promise<void> {
    if (access === 'disabled') return systemSettings.openLocationSettings();
    // The system may no longer offer its permission dialog.
    if ((await requestAccess()) === access) systemSettings.openAppSettings();
  }

  const isDenied = access === 'denied';
  return (
    <Notice
      tone="warning"
      message={isDenied ? t('sites.locationNeeded') : t(`position.problem.${access}`)}
    >
      <Chip
        icon={isDenied ? 'locate' : 'settings-outline'}
        label={t(isDenied ? 'sites.allowLocation' : 'common.openSettings')}
        onPress={requestLocation}
      />
    </Notice>
  );
}
