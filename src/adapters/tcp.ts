import type { TcpService } from '~/services/tcp';

export const tcp: TcpService = {
  async createServer(onConnection) {
    // The import accesses a legacy native module. A failure there must not prevent the app's start.
    const { default: tcpSocket } = await import('react-native-tcp-socket');
    return tcpSocket.createServer(onConnection);
  },
};
