import type { Services } from '~/services/services';
import { backButton } from './backButton';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { imageResizer } from './imageResizer';
import { location } from './location';
import { mail } from './mail';
import { MapView } from './map/MapView';
import { network } from './network';
import { referenceDatabase } from './referenceDatabase';
import { settingsStorage } from './settingsStorage';
import { sharedDirectory } from './sharedDirectory';
import { sharing } from './sharing';
import { sqlite } from './sqlite';
import { systemSettings } from './systemSettings';
import { tcp } from './tcp';

export function createNativeServices(): Services {
  return {
    sqlite,
    referenceDatabase,
    settingsStorage,
    files,
    location,
    camera,
    imageResizer,
    mail,
    sharing,
    sharedDirectory,
    documentPicker,
    network,
    tcp,
    systemSettings,
    backButton,
    MapView,
    DatePicker,
  };
}
