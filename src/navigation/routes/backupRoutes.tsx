export type BackupRoutes = {
  Backup: undefined;
};

// TODO: not implemented yet.
export const backupRoutes = <></>;
