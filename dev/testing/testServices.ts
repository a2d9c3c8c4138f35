import { createStore } from 'zustand';
import type { Services } from '~/services/services';
import { createFakeBackButton, type FakeBackButton } from '../fakes/backButton';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeImageResizer } from '../fakes/imageResizer';
import {
  DEFAULT_SIMULATION,
  type FakeEnvironment,
  type Simulation,
  type SimulationStore,
} from '../fakes/simulation';
import { addFileFaults, addSqliteFaults } from '../fakes/storageFaults';
import { createNodeFiles } from '../node/files';
import { createNodeSqlite } from '../node/sqlite';
import { registerCleanup } from './cleanupAfterEach';
import { referenceDatabase } from './referenceDatabase';
import { createTestDirectory } from './testStorage';

export interface TestServices extends Services {
  backButton: FakeBackButton;
  simulation: SimulationStore;
  /** The URIs of the files that the app shared, mailed or saved. */
  deliveredUris: string[];
}

/** Returns services on real SQLite and real files under `rootDirectory`. */
export function createTestServices(rootDirectory: string = createTestDirectory()): TestServices {
  const simulation = createStore<Simulation>(() => DEFAULT_SIMULATION);
  const files = addFileFaults(createNodeFiles(rootDirectory), simulation);
  const sqlite = addSqliteFaults(createNodeSqlite(files.getStorageUri('databases')), simulation);
  const deliveredUris: string[] = [];
  const environment: FakeEnvironment = {
    simulation,
    files,
    deliverFile: async (uri) => void deliveredUris.push(uri),
  };
  let settingsJson: string | null = null;

  return {
    ...createFakeServices(environment),
    simulation,
    deliveredUris,
    files,
    referenceDatabase,
    sqlite: {
      async openConnection(fileName) {
        const connection = await sqlite.openConnection(fileName);
        registerCleanup(() => connection.close());
        return connection;
      },
    },
    settingsStorage: {
      readJson: async () => settingsJson,
      async writeJson(json) {
        settingsJson = json;
      },
    },
    imageResizer: createFakeImageResizer(environment),
    documentPicker: { pickDocument: async () => null },
    backButton: createFakeBackButton(),
    DatePicker: () => null,
  };
}
