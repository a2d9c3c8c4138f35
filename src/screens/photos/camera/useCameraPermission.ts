import { useCallback, useEffect, useState } from 'react';
import { useIsForeground } from '~/hooks/useIsForeground';
import type { CameraService } from '~/services/camera';
import { useServices } from '~/services/context';

interface CameraPermission {
  /** Null until the system or the user has answered. */
  isGranted: boolean | null;
  openSettings(): Promise<void>;
}

// A request pauses the app on Android even if no dialog appears, which ends the location watch.
async function requestMissingPermission(camera: CameraService): Promise<boolean> {
  return (await camera.hasPermission()) || camera.requestPermission();
}

/** Requests the permission once, and reads a denied one again on each return to the app. */
export function useCameraPermission(): CameraPermission {
  const { camera, systemSettings } = useServices();
  const isForeground = useIsForeground();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const applyAnswer = useCallback(
    (answer: Promise<boolean>) => answer.then(setIsGranted, () => setIsGranted(false)),
    [],
  );

  useEffect(() => void applyAnswer(requestMissingPermission(camera)), [camera, applyAnswer]);
  useEffect(() => {
    if (isForeground && isGranted === false) void applyAnswer(camera.hasPermission());
  }, [camera, applyAnswer, isForeground, isGranted]);

  return {
    isGranted,
    openSettings: () => applyAnswer(systemSettings.openAppSettings().then(camera.hasPermission)),
  };
}
