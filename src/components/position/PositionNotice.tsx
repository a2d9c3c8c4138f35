import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PositionCapture } from '~/hooks/usePositionCapture';
import { useSetting } from '~/hooks/useSettings';
import { useServices } from '~/services/context';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';

type PositionProblem = 'approximate' | 'inaccurate' | 'noSignal' | 'denied' | 'disabled' | 'none';

function getProblem({ status, access }: PositionCapture): PositionProblem | null {
  if (status === 'fixed' || status === 'manual' || status === 'omitted') return null;
  if (access === 'approximate' && status !== 'none') return 'approximate';
  return status === 'acquiring' ? null : status;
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

  const needsSettings = problem === 'denied' || problem === 'disabled' || problem === 'approximate';
  const openSettings =
    problem === 'disabled' ? systemSettings.openLocationSettings : systemSettings.openAppSettings;
  return (
    <Notice
      tone={problem === 'none' ? 'info' : 'warning'}
      message={t(`position.problem.${problem}`, { threshold })}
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
