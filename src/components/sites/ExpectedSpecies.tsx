import type { Excursion } from '~/lib/entities';

// TODO: not implemented yet.
export function ExpectedSpecies(_props: { excursion: Excursion; filterText: string }): null {
  return null;
}
