import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ExcursionSummary } from '~/db/excursions';
import type { BackupRoutes } from './routes/backupRoutes';
import type { DatabaseRoutes } from './routes/databaseRoutes';
import type { ExportRoutes } from './routes/exportRoutes';
import type { MapRoutes } from './routes/mapRoutes';
import type { MonitoringRoutes } from './routes/monitoringRoutes';
import type { PhotoRoutes } from './routes/photoRoutes';
import type { RecordingRoutes } from './routes/recordingRoutes';
import type { SettingsRoutes } from './routes/settingsRoutes';
import type { TemplateRoutes } from './routes/templateRoutes';

export type RootRoutes = RecordingRoutes &
  MapRoutes &
  PhotoRoutes &
  MonitoringRoutes &
  TemplateRoutes &
  DatabaseRoutes &
  ExportRoutes &
  BackupRoutes &
  SettingsRoutes;

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

/** For `useNavigation`, where stack actions such as `replace` are needed. */
export type RootNavigation = NativeStackNavigationProp<RootRoutes>;

export interface ExcursionTabProps {
  excursion: ExcursionSummary;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
    interface RootParamList extends RootRoutes {}
  }
}
