// TODO: not implemented yet.
export function SiteField(_props: {
  siteId: string | null;
  onChange: (siteId: string | null) => void;
}): null {
  return null;
}
