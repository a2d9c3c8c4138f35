import type { ExcursionTabProps } from '~/navigation/types';

// TODO: not implemented yet.
export function SeriesTab(_props: ExcursionTabProps): null {
  return null;
}
