export type ExportRoutes = {
  /** Without excursions, the screen asks for them. */
  Export: { excursionIds: string[] };
};

// TODO: not implemented yet.
export const exportRoutes = <></>;
