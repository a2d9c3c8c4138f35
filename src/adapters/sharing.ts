import { shareAsync } from 'expo-sharing';
import { createTaskQueue } from '~/lib/async/taskQueue';
import type { SharingService } from '~/services/sharing';

// Android throws if a share starts while another is open.
const enqueueTask = createTaskQueue();

export const sharing: SharingService = {
  shareFile: (uri, mimeType) => enqueueTask(() => shareAsync(uri, { mimeType })),
};
