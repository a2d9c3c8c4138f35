import { imageResizer } from '~/adapters/imageResizer';
import { settingsStorage } from '~/adapters/settingsStorage';
import type { Services } from '~/services/services';
import { createFakeBackButton } from '../fakes/backButton';
import { createFakeServices } from '../fakes/createFakeServices';
import { addFileFaults, addSqliteFaults } from '../fakes/storageFaults';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { browserSqlite } from './browserSqlite';
import { browserDocumentPicker, downloadFile } from './browserTransfers';
import { referenceDatabase } from './referenceDatabase';
import { simulationStore } from './simulationStore';

export function createPreviewServices(): Services {
  const files = addFileFaults(browserFiles, simulationStore);
  const backButton = createFakeBackButton();
  document.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') backButton.pressButton();
  });
  return {
    ...createFakeServices({ simulation: simulationStore, files, deliverFile: downloadFile }),
    sqlite: addSqliteFaults(browserSqlite, simulationStore),
    referenceDatabase,
    settingsStorage,
    files,
    imageResizer,
    documentPicker: browserDocumentPicker,
    backButton,
    DatePicker: BrowserDatePicker,
  };
}
