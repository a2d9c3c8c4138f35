import { useEffect, useState } from 'react';

/** Longer than the interval between the taps of a double tap. */
const RELEASE_DELAY_MS = 450;

/** Ends a freeze whose tap removed no row, because it opened a form or its write failed. */
const REMOVAL_TIMEOUT_MS = 2_000;

interface FrozenRows<Row> {
  displayedRows: readonly Row[];
  /** The tapped row while the list is frozen, or else null. */
  pressedRow: Row | null;
  freezeRows(pressedRow: Row): void;
}

/**
 * Holds a list unchanged until shortly after a tap has removed one of its `rows`, so that the
 * second tap of a double tap cannot hit the row that moves up.
 */
export function useFrozenRows<Row>(rows: readonly Row[]): FrozenRows<Row> {
  const [snapshot, setSnapshot] = useState<{ rows: readonly Row[]; pressedRow: Row } | null>(null);
  const isRowRemoved = snapshot !== null && rows.length < snapshot.rows.length;

  useEffect(() => {
    if (!snapshot) return;
    const delayMs = isRowRemoved ? RELEASE_DELAY_MS : REMOVAL_TIMEOUT_MS;
    const timer = setTimeout(() => setSnapshot(null), delayMs);
    return () => clearTimeout(timer);
  }, [snapshot, isRowRemoved]);

  return {
    displayedRows: snapshot?.rows ?? rows,
    pressedRow: snapshot?.pressedRow ?? null,
    freezeRows: (pressedRow) => setSnapshot({ rows, pressedRow }),
  };
}
