import type { Services } from '~/services/services';

// TODO: not implemented yet.
export function TransferControls(_props: { services: Services }): null {
  return null;
}
