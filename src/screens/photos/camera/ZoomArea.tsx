import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '~/components/ui/IconButton';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { clampValue } from '~/lib/clampValue';

const BUTTON_ZOOM_STEP = 0.25;

/** The 3:4 frame of the viewfinder. A pinch or its buttons set a zoom from 0 to 1. */
export function ZoomArea({ children }: { children: (zoom: number) => ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [zoom, setZoom] = useState(0);
  const changeZoom = (step: number): void => setZoom((current) => clampValue(current + step, 0, 1));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => changeZoom(Math.log10(scaleChange)));

  return (
    <View className="aspect-[3/4] max-h-full w-full items-center justify-end self-center">
      <GestureDetector gesture={pinch}>
        <View collapsable={false} className="absolute inset-0 overflow-hidden">
          {children(zoom)}
        </View>
      </GestureDetector>
      <View className="mb-3 flex-row items-center rounded-full bg-media">
        <IconButton
          variant="plain"
          color="onFill"
          icon="remove"
          label={t('camera.zoomOut')}
          isDisabled={zoom === 0}
          onPress={() => changeZoom(-BUTTON_ZOOM_STEP)}
        />
        <View className="w-20">
          <ProgressBar
            label={t('camera.zoom')}
            progress={{ completedCount: zoom, totalCount: 1 }}
          />
        </View>
        <IconButton
          variant="plain"
          color="onFill"
          icon="add"
          label={t('camera.zoomIn')}
          isDisabled={zoom === 1}
          onPress={() => changeZoom(BUTTON_ZOOM_STEP)}
        />
      </View>
    </View>
  );
}
