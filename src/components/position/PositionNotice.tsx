import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PositionCapture } from '~/hooks/usePositionCapture';
import { useSetting } from '~/hooks/useSettings';
import { isLocationBlocked } from '~/lib/position/location';
import type { CaptureFailure } from '~/lib/position/positionCapture';
import { useServices } from '~/services/context';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';

type PositionProblem = CaptureFailure | 'approximate' | 'inaccurate' | 'none';

function getProblem({ status, failure, access }: PositionCapture): PositionProblem | null {
  if (status === 'fixed' || status === 'manual' || status === 'omitted') return failure;
  if (access === 'approximate' && status !== 'none') return 'approximate';
  return status === 'acquiring' ? null : (failure ?? status);
}

interface PositionNoticeProps {
  capture: PositionCapture;
  onType: () => void;
}

/** Explains a missing or inaccurate position, and offers the ways to get one. */
export function PositionNotice({ capture, onType }: PositionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const threshold = useSetting('accuracyWarnM');
  const problem = getProblem(capture);
  if (!problem) return null;

  const problemText = t(`position.problem.${problem}`, { threshold });
  const isPositionRestored = capture.failure !== null && capture.position.positionSource !== 'none';
  const needsSettings = isLocationBlocked(problem) || problem === 'approximate';
  const openSettings =
    problem === 'disabled' ? systemSettings.openLocationSettings : systemSettings.openAppSettings;
  return (
    <Notice
      tone={problem === 'none' ? 'info' : 'warning'}
      message={isPositionRestored ? `${problemText} ${t('position.restored')}` : problemText}
    >
      {needsSettings ? (
        <Chip icon="settings-outline" label={t('common.openSettings')} onPress={openSettings} />
      ) : (
        <Chip
          icon="locate"
          label={t(problem === 'none' ? 'position.useCurrent' : 'common.retry')}
          onPress={capture.refreshPosition}
        />
      )}
      <Chip icon="map-outline" label={t('position.placeOnMap')} onPress={capture.pickOnMap} />
      <Chip icon="keypad-outline" label={t('position.type')} onPress={onType} />
      {(problem === 'noSignal' || problem === 'none') && (
        <Chip
          icon="remove-circle-outline"
          label={t('position.omit')}
          onPress={capture.omitPosition}
        />
      )}
    </Notice>
  );
}
