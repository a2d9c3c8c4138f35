import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useLanguage } from '~/hooks/useLanguage';
import { useScreenAwake } from '~/hooks/useScreenAwake';
import type { DownloadClient, DownloadServer } from '~/operations/downloadServer/downloadServer';
import type { ServedFile } from '~/operations/downloadServer/requestHandler';
import { serveOnWifi, type StopReason } from '~/operations/downloadServer/serveOnWifi';
import { useServices } from '~/services/context';

export type ServerState =
  | { status: 'starting' }
  | { status: 'running'; server: DownloadServer }
  | { status: 'stopped'; reason: StopReason | 'background' }
  | { status: 'failed'; error: unknown };

interface ServerControls {
  state: ServerState;
  /** Newest first. */
  clients: DownloadClient[];
  startServer(): Promise<void>;
  stopServer(): void;
}

function upsertClient(clients: DownloadClient[], client: DownloadClient): DownloadClient[] {
  return clients.some(({ address }) => address === client.address)
    ? clients.map((other) => (other.address === client.address ? client : other))
    : [client, ...clients];
}

/** Serves `file` from mounting until unmounting, or until the app moves to the background. */
export function useDownloadServer(file: ServedFile, onDownloaded: () => void): ServerControls {
  const language = useLanguage();
  const services = useServices();
  const [state, setState] = useState<ServerState>({ status: 'starting' });
  const [clients, setClients] = useState<DownloadClient[]>([]);
  const controllerRef = useRef<AbortController | null>(null);
  useScreenAwake(state.status === 'running');

  async function startServer(): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    try {
      const reason = await serveOnWifi(services, {
        file,
        signal: controllerRef.current.signal,
        language,
        onStart(server) {
          setClients([]);
          setState({ status: 'running', server });
        },
        onClientChange(client) {
          setClients((current) => upsertClient(current, client));
          if (client.status === 'completed') onDownloaded();
        },
      });
      const isInBackground = AppState.currentState === 'background';
      setState({ status: 'stopped', reason: isInBackground ? 'background' : reason });
    } catch (error) {
      setState({ status: 'failed', error });
    }
    controllerRef.current = null;
  }

  function stopServer(): void {
    controllerRef.current?.abort();
  }

  const startOnMount = useEffectEvent(startServer);
  useEffect(() => {
    void startOnMount();
    // The system suspends JavaScript in the background, where no request could be answered.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') stopServer();
    });
    return () => {
      subscription.remove();
      stopServer();
    };
  }, []);

  return { state, clients, startServer, stopServer };
}
