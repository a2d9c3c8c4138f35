import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { BAR_MAX_FONT_SCALE } from '~/components/ui/Text';
import type { Visit } from '~/db/visits';

const VISIT_COLUMN_WIDTH = 56;
const MIN_VISIT_COLUMN_COUNT = 2;
const MIN_NAME_COLUMN_WIDTH = 150;

export interface VisitColumn {
  visit: Visit;
  visitIndex: number;
  width: number;
}

export interface VisitColumns {
  /** Oldest first. */
  columns: VisitColumn[];
  hasEarlier: boolean;
  hasLater: boolean;
  showEarlier(): void;
  showLater(): void;
  measureTable(event: LayoutChangeEvent): void;
}

/** Pages through the chronological `visits`, as many as fit the table, starting at the newest. */
export function useVisitColumns(visits: readonly Visit[]): VisitColumns {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [tableWidth, setTableWidth] = useState(windowWidth);
  const [laterVisitCount, setLaterVisitCount] = useState(0);

  const width = VISIT_COLUMN_WIDTH * Math.min(fontScale, BAR_MAX_FONT_SCALE);
  const availableWidth = tableWidth - MIN_NAME_COLUMN_WIDTH * fontScale;
  const pageSize = Math.max(Math.floor(availableWidth / width), MIN_VISIT_COLUMN_COUNT);
  const maxStartIndex = Math.max(visits.length - pageSize, 0);
  const startIndex = Math.max(maxStartIndex - laterVisitCount, 0);

  return {
    columns: visits
      .slice(startIndex, startIndex + pageSize)
      .map((visit, index) => ({ visit, visitIndex: startIndex + index, width })),
    hasEarlier: startIndex > 0,
    hasLater: startIndex < maxStartIndex,
    showEarlier: () => setLaterVisitCount(Math.min(laterVisitCount + pageSize, maxStartIndex)),
    showLater: () => setLaterVisitCount(Math.max(laterVisitCount - pageSize, 0)),
    measureTable: (event) => setTableWidth(event.nativeEvent.layout.width),
  };
}
