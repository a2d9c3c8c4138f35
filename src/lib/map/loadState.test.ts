import {
  createLoadState,
  getMapPresentation,
  getScheduledEvent,
  type MapLoadEvent,
  reduceLoadState,
} from './loadState';

function applyEvents(events: MapLoadEvent[], accessToken = 'pk.test') {
  return events.reduce(reduceLoadState, createLoadState(accessToken));
}

describe('getMapPresentation', () => {
  it('never mounts Mapbox without a token', () => {
    expect(getMapPresentation(applyEvents(['retry', 'styleLoaded'], ''))).toEqual({
      isMapboxMounted: false,
      isStyleLoaded: false,
      areTilesUnavailable: true,
    });
  });

  it('shows the grey map without the banner while the style loads', () => {
    expect(getMapPresentation(applyEvents([]))).toEqual({
      isMapboxMounted: true,
      isStyleLoaded: false,
      areTilesUnavailable: false,
    });
  });

  it.each(['loadError', 'timeout'] as const)(
    'shows the grey map and the banner after a %s of the style',
    (event) => {
      expect(getMapPresentation(applyEvents([event]))).toEqual({
        isMapboxMounted: true,
        isStyleLoaded: false,
        areTilesUnavailable: true,
      });
    },
  );

  it('unmounts Mapbox if no style follows an error', () => {
    expect(getMapPresentation(applyEvents(['loadError', 'loadError', 'timeout']))).toEqual({
      isMapboxMounted: false,
      isStyleLoaded: false,
      areTilesUnavailable: true,
    });
  });

  it.each<[MapLoadEvent[]]>([
    [['loadError']],
    [['loadError', 'idleOnline']],
    [['loadError', 'idleOnline', 'loadError', 'idleOnline']],
  ])('keeps cached tiles visible under the banner after the tile events %j', (events) => {
    expect(getMapPresentation(applyEvents(['styleLoaded', ...events]))).toEqual({
      isMapboxMounted: true,
      isStyleLoaded: true,
      areTilesUnavailable: true,
    });
  });

  it.each<[string, MapLoadEvent[]]>([
    ['a slow style', ['timeout', 'styleLoaded']],
    ['an error that precedes a cached style', ['loadError', 'styleLoaded']],
    ['a retry', ['loadError', 'timeout', 'retry', 'styleLoaded']],
    ['tiles that load again', ['styleLoaded', 'loadError', 'idleOnline', 'idleOnline']],
  ])('recovers after %s', (_, events) => {
    expect(getMapPresentation(applyEvents(events))).toEqual({
      isMapboxMounted: true,
      isStyleLoaded: true,
      areTilesUnavailable: false,
    });
  });
});

describe('getScheduledEvent', () => {
  it('times out the first style request after 5 s', () => {
    expect(getScheduledEvent(applyEvents([]), false)).toEqual({ event: 'timeout', delayMs: 5_000 });
  });

  it('schedules nothing once the style has loaded', () => {
    expect(getScheduledEvent(applyEvents(['styleLoaded']), true)).toBeNull();
  });

  it('schedules no retry unless canRetry is true', () => {
    expect(getScheduledEvent(applyEvents(['loadError', 'timeout']), false)).toBeNull();
  });

  it('doubles the retry delay after a failed retry', () => {
    const state = applyEvents(['loadError', 'timeout', 'retry', 'timeout']);

    expect(getScheduledEvent(state, true)).toEqual({ event: 'retry', delayMs: 10_000 });
  });

  it('limits the retry delay to 5 minutes', () => {
    const scheduledEvent = getScheduledEvent({ status: 'styleFailed', failureCount: 50 }, true);

    expect(scheduledEvent).toEqual({ event: 'retry', delayMs: 300_000 });
  });
});
