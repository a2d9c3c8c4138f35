import type { Services } from '~/services/services';
import {
  type DownloadServer,
  type DownloadServerOptions,
  startDownloadServer,
} from './downloadServer';

const PORT = 8080;

export type StopReason = 'aborted' | 'idle' | 'connectionLost' | 'noWifi';

interface ServeOptions extends Pick<DownloadServerOptions, 'file' | 'language' | 'onClientChange'> {
  signal: AbortSignal;
  onStart(server: DownloadServer): void;
}

/** Runs the download server on the phone's Wi-Fi address. Resolves once it has stopped. */
export async function serveOnWifi(
  services: Pick<Services, 'tcp' | 'files' | 'network'>,
  { signal, onStart, ...serverOptions }: ServeOptions,
): Promise<StopReason> {
  const { network } = services;
  let onStop: (reason: StopReason) => void = () => undefined;
  const stopReason = new Promise<StopReason>((resolve) => (onStop = resolve));
  signal.addEventListener('abort', () => onStop('aborted'));

  const host = await network.getWifiAddress();
  if (host === null) return 'noWifi';
  const server = await startDownloadServer(services, {
    ...serverOptions,
    host,
    port: PORT,
    onStop,
  });
  const unsubscribe = network.subscribe(async () => {
    if ((await network.getWifiAddress()) !== host) onStop('connectionLost');
  });
  onStart(server);
  return stopReason.finally(() => {
    unsubscribe();
    server.stop();
  });
}
