import type { FindRow } from './exportRows';
import { serializeTime, serializeValue } from './values';

/** The translated words of a KML or GPX description. */
export type DescriptionLabels = Record<
  'absent' | 'time' | 'count' | 'notes' | 'excursion' | 'yes' | 'no',
  string
>;

/** Describes a find for a reader, as lines of plain text. */
export function listDescriptionLines(
  { find, excursion, attributeValues }: FindRow,
  labels: DescriptionLabels,
): string[] {
  const lines = find.count === 0 ? [labels.absent] : [];
  lines.push(`${labels.time}: ${serializeTime(find.observedAt, find.utcOffsetMinutes)}`);
  if (find.count !== null) lines.push(`${labels.count}: ${serializeValue(find.count)}`);
  for (const [{ label, unit }, value] of attributeValues) {
    const text = typeof value === 'boolean' ? labels[value ? 'yes' : 'no'] : serializeValue(value);
    lines.push(unit ? `${label}: ${text} ${unit}` : `${label}: ${text}`);
  }
  if (find.notes !== '') lines.push(`${labels.notes}: ${find.notes}`);
  lines.push(`${labels.excursion}: ${excursion.name}`);
  return lines;
}
