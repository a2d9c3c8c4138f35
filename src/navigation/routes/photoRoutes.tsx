export type PhotoRoutes = {
  Camera: { excursionId: string; findId: string | null };
};

// TODO: not implemented yet.
export const photoRoutes = <></>;
