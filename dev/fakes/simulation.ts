import type { StoreApi } from 'zustand';
import type { LocationAccess } from '~/lib/position/location';
import type { FileService } from '~/services/files';

/** The state of the simulated phone. */
export interface Simulation {
  lat: number;
  lon: number;
  accuracyM: number;
  hasLocationSignal: boolean;
  locationAccess: LocationAccess;
  isCameraAllowed: boolean;
  isWifiConnected: boolean;
  hasMailAccount: boolean;
  /** The Computer channel has iOS's fixed directory, or Android's picker with this result. */
  exportDirectory: 'fixed' | 'picked' | 'cancelled';
  isDiskFull: boolean;
  /** Makes every read of `records.db` hang or fail, to show loading and error states. */
  databaseReads: 'working' | 'pending' | 'failing';
}

export const DEFAULT_SIMULATION: Simulation = {
  lat: 48.24731,
  lon: 11.67102,
  accuracyM: 4,
  hasLocationSignal: true,
  locationAccess: 'granted',
  isCameraAllowed: true,
  isWifiConnected: true,
  hasMailAccount: true,
  exportDirectory: 'fixed',
  isDiskFull: false,
  databaseReads: 'working',
};

export type SimulationStore = StoreApi<Simulation>;

/** What the fakes need from their host, which is the browser preview or a Jest test. */
export interface FakeEnvironment {
  simulation: SimulationStore;
  files: FileService;
  /** Receives a file that leaves the app. The preview downloads it; a test records its URI. */
  deliverFile(uri: string): Promise<void>;
}
