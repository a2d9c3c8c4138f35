export const LANGUAGES = ['en', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language of the system's `languageCodes`, or English. */
export function selectLanguage(languageCodes: readonly (string | null)[]): Language {
  const supportedCodes = languageCodes.flatMap((code) =>
    LANGUAGES.filter((language) => language === code),
  );
  return supportedCodes[0] ?? 'en';
}
