export type DatabaseRoutes = {
  Databases: undefined;
};

// TODO: not implemented yet.
export const databaseRoutes = <></>;
