import { BackupScreen } from '~/screens/backup/BackupScreen';
import { Stack } from '../stack';

export type BackupRoutes = {
  Backup: undefined;
};

export const backupRoutes = <Stack.Screen name="Backup" component={BackupScreen} />;
