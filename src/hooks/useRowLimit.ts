import { useState } from 'react';

const INITIAL_ROW_LIMIT = 50;

interface RowLimit {
  rowLimit: number;
  /** Doubles the limit, unless `loadedRowCount` shows that the list is complete. */
  raiseRowLimit(loadedRowCount: number): void;
}

/** The LIMIT of a list query, which grows as the user scrolls. */
export function useRowLimit(): RowLimit {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  return {
    rowLimit,
    raiseRowLimit(loadedRowCount) {
      if (loadedRowCount >= rowLimit) setRowLimit(rowLimit * 2);
    },
  };
}
