import type { ExcursionTabProps } from '~/navigation/types';

// TODO: not implemented yet.
export function MapTab(_props: ExcursionTabProps): null {
  return null;
}
