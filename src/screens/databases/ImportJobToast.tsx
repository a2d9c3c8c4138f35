import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { useFeedback } from '~/hooks/useFeedback';
import { useScreenAwake } from '~/hooks/useScreenAwake';
import { useStores } from '~/stores/context';
import type { ImportJob } from '~/stores/importJobStore';
import type { Toast } from '~/stores/toastStore';
import { describeImportResult } from './describeImportResult';

/** Announces the end of an import on any screen, and keeps the screen on until then. */
export function ImportJobToast(): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const job = useStore(useStores().importJob, (state) => state.job);
  // iOS suspends JavaScript, and with it the import, when the screen locks.
  useScreenAwake(job.status === 'running');

  function createToast(endedJob: ImportJob): Toast | null {
    if (endedJob.status === 'completed')
      return { message: describeImportResult(endedJob.result, t) };
    if (endedJob.status !== 'failed') return null;
    return {
      message: t('speciesImport.failed', { name: endedJob.name }),
      isError: true,
      action: {
        label: t('speciesImport.showDetails'),
        onPress: () => navigation.navigate('Databases'),
      },
    };
  }

  const announceJob = useEffectEvent((changedJob: ImportJob) => {
    const toast = createToast(changedJob);
    if (!toast) return;
    const isCardVisible = navigation.getState()?.routes.at(-1)?.name === 'Databases';
    if (isCardVisible) AccessibilityInfo.announceForAccessibility(toast.message);
    else showToast(toast);
  });

  useEffect(() => announceJob(job), [job]);

  return null;
}
