import { EXPORT_FORMATS } from '~/lib/entities';
import type { ExportRequest } from '~/operations/export/writeExportArchive';
import { EXCURSION_ID } from './builders';

/** Requests the default excursion in every format, with photos. */
export function buildExportRequest(overrides: Partial<ExportRequest> = {}): ExportRequest {
  return {
    scope: { excursionIds: [EXCURSION_ID] },
    title: 'Sample data',
    formats: EXPORT_FORMATS,
    includePhotos: true,
    csvDialect: 'standard',
    language: 'en',
    ...overrides,
  };
}
