// TODO: not implemented yet.
export function ReferenceInstallNotice(): null {
  return null;
}
