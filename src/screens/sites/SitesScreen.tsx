// TODO: not implemented yet.
export function SitesScreen(): null {
  return null;
}
