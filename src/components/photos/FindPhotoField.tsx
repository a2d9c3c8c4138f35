// TODO: not implemented yet.
export function FindPhotoField(_props: {
  excursionId: string;
  findId: string;
  onCameraOpen: () => void;
}): null {
  return null;
}
