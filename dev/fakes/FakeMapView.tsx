// TODO: not implemented yet.
export function FakeMapView(): null {
  return null;
}
