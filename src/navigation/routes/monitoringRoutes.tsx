export type MonitoringRoutes = {
  Site: { siteId: string };
};

// TODO: not implemented yet.
export const monitoringRoutes = <></>;
