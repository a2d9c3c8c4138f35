export type TemplateRoutes = {
  Templates: undefined;
};

// TODO: not implemented yet.
export const templateRoutes = <></>;
