import type { ExcursionTabProps } from '~/navigation/types';

// TODO: not implemented yet.
export function PhotosTab(_props: ExcursionTabProps): null {
  return null;
}
