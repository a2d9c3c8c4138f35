// TODO: not implemented yet.
export function MapScreen(): null {
  return null;
}
