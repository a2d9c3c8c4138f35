import { array, boolean, type InferType, number, object, string } from 'yup';
import { LANGUAGES } from '~/i18n/languages';
import { BASIC_TEMPLATE_ID, EXPORT_CHANNELS, EXPORT_FORMATS } from './entities';

const settingsSchema = object({
  language: string()
    .oneOf(['system', ...LANGUAGES] as const)
    .default('system'),
  theme: string()
    .oneOf(['system', 'light', 'dark'] as const)
    .default('system'),
  defaultTemplateId: string().default(BASIC_TEMPLATE_ID),
  defaultObservers: string().default(''),
  coordFormat: string()
    .oneOf(['decimal', 'dms'] as const)
    .default('decimal'),
  accuracyWarnM: number().positive().default(50),
  /** Null searches all databases. */
  searchDatabaseId: string().nullable().default(null),
  mapStyle: string()
    .oneOf(['outdoors', 'satellite'] as const)
    .default('outdoors'),
  exportFormats: array(string().oneOf(EXPORT_FORMATS).required()).default([...EXPORT_FORMATS]),
  exportIncludesPhotos: boolean().default(true),
  exportChannel: string().oneOf(EXPORT_CHANNELS).default('files'),
  csvDialect: string()
    .oneOf(['standard', 'germanExcel'] as const)
    .default('standard'),
  /** The directory that an Android user picked for the Computer channel. */
  exportDirectoryUri: string().nullable().default(null),
  lastBackupAt: number().nullable().default(null),
});

export type Settings = InferType<typeof settingsSchema>;

/** Parses stored settings. A missing or invalid value gets its default; the others are kept. */
export function parseSettings(json: string | null): Settings {
  const storedEntries = Object.entries(JSON.parse(json ?? '{}'));
  const validEntries = storedEntries.filter(([key, value]) =>
    settingsSchema.isValidSync({ [key]: value }),
  );
  return settingsSchema.cast(Object.fromEntries(validEntries), { stripUnknown: true });
}
