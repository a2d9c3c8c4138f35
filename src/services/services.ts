import type { BackButtonService } from './backButton';
import type { CameraService } from './camera';
import type { DatePickerComponent } from './datePicker';
import type { DocumentPickerService } from './documentPicker';
import type { FileService } from './files';
import type { ImageResizer } from './imageResizer';
import type { LocationService } from './location';
import type { MailService } from './mail';
import type { MapViewComponent } from './mapView';
import type { NetworkService } from './network';
import type { ReferenceDatabaseService } from './referenceDatabase';
import type { SettingsStorage } from './settingsStorage';
import type { SharedDirectoryService } from './sharedDirectory';
import type { SharingService } from './sharing';
import type { SqliteService } from './sqlite';
import type { SystemSettingsService } from './systemSettings';
import type { TcpService } from './tcp';

/** Every device capability that the app uses. An entry point supplies the implementations. */
export interface Services {
  sqlite: SqliteService;
  referenceDatabase: ReferenceDatabaseService;
  settingsStorage: SettingsStorage;
  files: FileService;
  location: LocationService;
  camera: CameraService;
  imageResizer: ImageResizer;
  mail: MailService;
  sharing: SharingService;
  sharedDirectory: SharedDirectoryService;
  documentPicker: DocumentPickerService;
  network: NetworkService;
  tcp: TcpService;
  systemSettings: SystemSettingsService;
  backButton: BackButtonService;
  MapView: MapViewComponent;
  DatePicker: DatePickerComponent;
}
