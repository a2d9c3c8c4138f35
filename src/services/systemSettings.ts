export interface SystemSettingsService {
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens the page nearest to the device-wide location switch. */
  openLocationSettings(): Promise<void>;
}
