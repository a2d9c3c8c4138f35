import type { StoreApi } from 'zustand';
import type { Services } from '~/services/services';
import { createDialogStore, type DialogState } from './dialogStore';
import { createImportJobStore, type ImportJobState } from './importJobStore';
import { createLocationStore, type LocationState } from './locationStore';
import { createPhotoJobStore, type PhotoJobState } from './photoJobStore';
import { createRecordsStore, type RecordsState } from './recordsStore';
import { createScreenResults, type ScreenResults } from './screenResults';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createTaxaStore, type TaxaState } from './taxaStore';
import { createToastStore, type ToastState } from './toastStore';

export interface Stores {
  settings: StoreApi<SettingsState>;
  records: StoreApi<RecordsState>;
  taxa: StoreApi<TaxaState>;
  location: StoreApi<LocationState>;
  toast: StoreApi<ToastState>;
  dialog: StoreApi<DialogState>;
  importJob: StoreApi<ImportJobState>;
  photoJobs: StoreApi<PhotoJobState>;
  screenResults: ScreenResults;
}

export function createStores(services: Services): Stores {
  return {
    settings: createSettingsStore(services.settingsStorage),
    records: createRecordsStore(services),
    taxa: createTaxaStore(services),
    location: createLocationStore(services.location),
    toast: createToastStore(),
    dialog: createDialogStore(),
    importJob: createImportJobStore(services),
    photoJobs: createPhotoJobStore(services),
    screenResults: createScreenResults(),
  };
}
