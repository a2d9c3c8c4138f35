import type { ExportCounts } from '~/db/exportScope';
import type { ExportFormat } from '~/lib/entities';

// Typical compressed sizes.
const BYTES_PER_FIND: Record<ExportFormat, number> = { csv: 90, darwinCore: 80, kml: 80, gpx: 45 };
const BYTES_PER_FORMAT = 800;
const BYTES_PER_MEASUREMENT = 40;
const OVERHEAD_BYTES_PER_PHOTO = 400;

export function estimateExportSize(
  counts: ExportCounts,
  formats: readonly ExportFormat[],
  includePhotos: boolean,
): number {
  let byteCount = 0;
  for (const format of formats)
    byteCount += BYTES_PER_FORMAT + counts.findCount * BYTES_PER_FIND[format];
  if (formats.includes('csv')) byteCount += counts.measurementCount * BYTES_PER_MEASUREMENT;
  if (includePhotos)
    byteCount += counts.photoByteCount + counts.photoCount * OVERHEAD_BYTES_PER_PHOTO;
  return byteCount;
}
