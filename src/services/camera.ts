import type { ComponentType, Ref } from 'react';

export type FlashMode = 'off' | 'auto' | 'on';

export interface ViewfinderHandle {
  /**
   * Resolves with the URI of a temporary full-size JPEG. Call it only after `onReady`, and never
   * while another call is pending.
   */
  captureImage(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  flashMode: FlashMode;
  /** From 0 (none) to 1 (maximum). The magnification depends on the phone. */
  zoom: number;
  onReady: () => void;
  onError: (message: string) => void;
}

export interface CameraService {
  /** Reads the permission without showing a dialog. */
  hasPermission(): Promise<boolean>;
  /** Shows the system's permission dialog if the system still offers it. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent, and runs the back camera for as long as it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
