export interface SettingsStorage {
  /** Returns null before the first write. */
  readJson(): Promise<string | null>;
  writeJson(json: string): Promise<void>;
}
