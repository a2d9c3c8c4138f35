import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorNotice } from '~/components/ErrorNotice';
import { LowStorageNotice } from '~/components/LowStorageNotice';
import { Chip } from '~/components/ui/Chip';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '~/components/ui/Text';
import { useScreenAwake } from '~/hooks/useScreenAwake';
import type { PhotoScope } from '~/lib/photos/pendingPhoto';
import type { FlashMode, ViewfinderHandle } from '~/services/camera';
import { useServices } from '~/services/context';
import { MediaHeader } from '../MediaScreen';
import { ShutterBar } from './ShutterBar';
import { useCapture } from './useCapture';
import { ZoomArea } from './ZoomArea';

const NEXT_FLASH_MODES: Record<FlashMode, FlashMode> = { off: 'auto', auto: 'on', on: 'off' };

interface CameraSessionProps {
  scope: PhotoScope;
  /** Called if the camera cannot start. */
  onError: (message: string) => void;
}

/** The running camera with its controls. */
export function CameraSession({ scope, onError }: CameraSessionProps): ReactElement {
  const { t } = useTranslation();
  const { Viewfinder } = useServices().camera;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const { takePhoto, isCapturing, captureCount, captureError } = useCapture(scope, viewfinderRef);
  const [flashMode, setFlashMode] = useState<FlashMode>('off');
  const [isReady, setIsReady] = useState(false);
  const isFocused = useIsFocused();
  useScreenAwake(isFocused);
  // The viewfinder unmounts behind another screen, and has to start again afterwards.
  if (!isFocused && isReady) setIsReady(false);

  const title = captureCount > 0 ? t('counts.photos', { count: captureCount }) : t('camera.title');
  const flashLabel = t(`camera.flashModes.${flashMode}`);
  const flashChip = (
    <Chip
      icon={flashMode === 'off' ? 'flash-off' : 'flash'}
      label={flashLabel}
      accessibilityLabel={t('camera.flash', { mode: flashLabel })}
      isSelected={flashMode !== 'off'}
      onPress={() => setFlashMode(NEXT_FLASH_MODES[flashMode])}
    />
  );
  return (
    <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
      <MediaHeader title={title} action={flashChip} />
      {captureError === null ? <LowStorageNotice /> : <ErrorNotice error={captureError} />}
      <View className="flex-1 justify-center">
        <ZoomArea>
          {(zoom) =>
            isFocused && (
              <Viewfinder
                ref={viewfinderRef}
                flashMode={flashMode}
                zoom={zoom}
                onReady={() => setIsReady(true)}
                onError={onError}
              />
            )
          }
        </ZoomArea>
      </View>
      <ShutterBar scope={scope} isReady={isReady} isCapturing={isCapturing} onShutter={takePhoto} />
    </MaxFontScaleContext>
  );
}
