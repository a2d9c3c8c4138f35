import type { NetworkService } from '~/services/network';

// TODO: not implemented yet.
export const network: NetworkService = {};
