import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useFeedback } from '~/hooks/useFeedback';
import { useSubmit } from '~/hooks/useSubmit';
import { useServices } from '~/services/context';
import { useStores } from '~/stores/context';

interface ListPicker {
  isOpening: boolean;
  isImportRunning: boolean;
  pickList(): void;
}

/** Picks a file, and opens the preview screen whenever the import job has a preview. */
export function useListPicker(): ListPicker {
  const navigation = useNavigation();
  const { documentPicker } = useServices();
  const { importJob } = useStores();
  const { runWithRetry } = useFeedback();
  const { submitTask, isSubmitting } = useSubmit();
  const status = useStore(importJob, (state) => state.job.status);

  useEffect(() => {
    if (status === 'previewing') navigation.navigate('ImportPreview');
  }, [navigation, status]);

  async function openPickedDocument(): Promise<void> {
    const pickedDocument = await documentPicker.pickDocument();
    if (pickedDocument) await importJob.getState().openDocument(pickedDocument);
  }

  return {
    isOpening: isSubmitting || status === 'opening',
    isImportRunning: status === 'running',
    pickList: () => submitTask(() => runWithRetry(openPickedDocument)),
  };
}
