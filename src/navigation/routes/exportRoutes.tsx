export type ExportRoutes = {
  /** `siteId` adds all visits of that site and its series. With neither, the user picks. */
  Export: { excursionIds: string[]; siteId?: string };
};

// TODO: not implemented yet.
export const exportRoutes = <></>;
