// TODO: not implemented yet.
export function MapView(): null {
  return null;
}
