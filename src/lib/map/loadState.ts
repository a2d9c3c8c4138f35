const STYLE_TIMEOUT_MS = 5_000;
const DELAYED_STYLE_TIMEOUT_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

export type MapLoadStatus =
  | 'noToken'
  | 'loadingStyle'
  /** An error can precede a cached style, so Mapbox keeps loading behind the banner. */
  | 'styleDelayed'
  | 'styleFailed'
  | 'ready'
  /** A tile has failed since the map was last idle. */
  | 'tilesFailing'
  /** A tile failed before the map was last idle, and none since. */
  | 'tilesFailed';

export type MapLoadEvent =
  | 'styleLoaded'
  /** Mapbox reports a failed style and a failed tile with the same event. */
  | 'loadError'
  | 'timeout'
  | 'retry'
  /** The map has finished loading and drawing while the phone has a network connection. */
  | 'idleOnline';

export interface MapLoadState {
  status: MapLoadStatus;
  /** Failed attempts to load the current style. */
  failureCount: number;
}

export interface MapPresentation {
  isMapboxMounted: boolean;
  /** Mapbox draws no markers without a style, so the grey map covers it until one has loaded. */
  isStyleLoaded: boolean;
  areTilesUnavailable: boolean;
}

export interface ScheduledEvent {
  event: MapLoadEvent;
  delayMs: number;
}

type Transitions = Partial<Record<MapLoadEvent, MapLoadStatus>>;

const TRANSITIONS: Record<MapLoadStatus, Transitions> = {
  noToken: {},
  loadingStyle: { styleLoaded: 'ready', loadError: 'styleDelayed', timeout: 'styleDelayed' },
  styleDelayed: { styleLoaded: 'ready', timeout: 'styleFailed' },
  styleFailed: { retry: 'styleDelayed' },
  ready: { loadError: 'tilesFailing' },
  tilesFailing: { idleOnline: 'tilesFailed' },
  tilesFailed: { loadError: 'tilesFailing', idleOnline: 'ready' },
};

export function createLoadState(accessToken: string): MapLoadState {
  return { status: accessToken === '' ? 'noToken' : 'loadingStyle', failureCount: 0 };
}

export function reduceLoadState(state: MapLoadState, event: MapLoadEvent): MapLoadState {
  const status = TRANSITIONS[state.status][event];
  if (!status) return state;
  return { status, failureCount: state.failureCount + (status === 'styleFailed' ? 1 : 0) };
}

export function getMapPresentation({ status }: MapLoadState): MapPresentation {
  return {
    isMapboxMounted: status !== 'noToken' && status !== 'styleFailed',
    isStyleLoaded: status === 'ready' || status === 'tilesFailing' || status === 'tilesFailed',
    areTilesUnavailable: status !== 'loadingStyle' && status !== 'ready',
  };
}

/** Returns the event to dispatch if `state` lasts. A retry needs `canRetry`, and backs off. */
export function getScheduledEvent(
  { status, failureCount }: MapLoadState,
  canRetry: boolean,
): ScheduledEvent | null {
  if (status === 'loadingStyle') return { event: 'timeout', delayMs: STYLE_TIMEOUT_MS };
  if (status === 'styleDelayed') return { event: 'timeout', delayMs: DELAYED_STYLE_TIMEOUT_MS };
  if (status !== 'styleFailed' || !canRetry) return null;
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return { event: 'retry', delayMs };
}
