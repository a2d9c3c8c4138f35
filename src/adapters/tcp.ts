import type { TcpService } from '~/services/tcp';

// TODO: not implemented yet.
export const tcp: TcpService = {};
