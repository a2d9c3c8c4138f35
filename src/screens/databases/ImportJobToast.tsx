// TODO: not implemented yet.
export function ImportJobToast(): null {
  return null;
}
