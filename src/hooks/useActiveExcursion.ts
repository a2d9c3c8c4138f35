import type { Excursion } from '~/lib/entities';
import { createContext, useContext } from 'react';

/** One query feeds this context, so that the recording bar is there on a screen's first frame. */
export const ActiveExcursionContext = createContext<Excursion | null>(null);

export function useActiveExcursion(): Excursion | null {
  return useContext(ActiveExcursionContext);
}
