import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { PhotoImage } from '~/components/photos/PhotoImage';
import { getPhoto } from '~/db/photos';
import { useQuery } from '~/hooks/useQuery';
import { NO_ZOOM, type Zoom } from '~/lib/photos/pagerGeometry';
import type { Size } from '~/lib/photos/photoSize';
import { usePagerGestures } from './usePagerGestures';
import type { Page, Slideshow } from './useSlideshow';

interface PhotoPageProps extends Page {
  width: number;
  scrollPosition: SharedValue<number>;
  /** Null for the pages beside the current one. */
  zoom: SharedValue<Zoom> | null;
}

function PhotoPage({
  photoId,
  pageNumber,
  width,
  scrollPosition,
  zoom,
}: PhotoPageProps): ReactElement {
  const photo = useQuery(getPhoto, photoId).data;
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom?.get() ?? NO_ZOOM;
    const translateX = (pageNumber - scrollPosition.get()) * width + x;
    return { transform: [{ translateX }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View
      testID={zoom ? 'currentPage' : undefined}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, animatedStyle]}
    >
      {photo && <PhotoImage photo={photo} isFullSize />}
    </Animated.View>
  );
}

interface PhotoPagerProps {
  slideshow: Slideshow;
  onTap: () => void;
}

/** Fills its parent with the current photo, which can be swiped, pinched and double-tapped. */
export function PhotoPager({ slideshow, onTap }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const { currentPage, pages, index, photoCount } = slideshow;
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const photoSize = useQuery(getPhoto, currentPage.photoId).data ?? viewport;
  const { gesture, scrollPosition, zoom, toggleZoom } = usePagerGestures({
    ...currentPage,
    photoSize,
    viewport,
    canSwipe: photoCount > 1,
    onStep: slideshow.stepPage,
    onInteractionChange: slideshow.setIsInteracting,
    onTap,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        testID="photoPager"
        aria-label={t('photos.counterLabel', { number: index + 1, total: photoCount })}
        accessibilityActions={[{ name: 'toggleZoom', label: t('photos.toggleZoom') }]}
        onAccessibilityAction={() => toggleZoom(viewport.width / 2, viewport.height / 2)}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
        className="absolute inset-0 overflow-hidden"
      >
        {viewport.width > 0 &&
          pages.map((page) => (
            <PhotoPage
              key={page.pageNumber}
              {...page}
              width={viewport.width}
              scrollPosition={scrollPosition}
              zoom={page === currentPage ? zoom : null}
            />
          ))}
      </View>
    </GestureDetector>
  );
}
