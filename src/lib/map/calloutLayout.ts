import type { MapPadding, MapSize } from './camera';

const MAX_CALLOUT_WIDTH = 284;

/** Keeps a callout clear of the banner, the chips and the buttons. */
const CALLOUT_MARGINS: MapPadding = { top: 108, right: 68, bottom: 56, left: 8 };

export function getCalloutWidth({ width }: MapSize): number {
  return Math.min(MAX_CALLOUT_WIDTH, width - CALLOUT_MARGINS.left - CALLOUT_MARGINS.right);
}

/** Returns the padding inside which a marker has room for its callout. */
export function getCalloutPadding(size: MapSize, calloutHeight: number): MapPadding {
  const { top, right, bottom, left } = CALLOUT_MARGINS;
  const halfWidth = getCalloutWidth(size) / 2;
  return { top: top + calloutHeight, right: right + halfWidth, bottom, left: left + halfWidth };
}
