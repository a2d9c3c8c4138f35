import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLocation } from '~/hooks/useLocation';
import { getParallelLengthM, getWorldSizePx, toWorldPoint } from '~/lib/map/projection';
import { MapAnchor } from './MapAnchor';
import type { AnimatedCamera } from './useAnimatedCamera';

/** The accuracy circle is laid out at this size and then scaled, which needs no new layout. */
const CIRCLE_SIZE = 200;

/** The latest fix and its accuracy circle. No other part of the map renders again with a fix. */
export function UserLocationMarker({ camera }: { camera: AnimatedCamera }): ReactElement | null {
  const { t } = useTranslation();
  const { fix } = useLocation();
  const worldDiameter = fix ? (2 * fix.accuracyM) / getParallelLengthM(fix.lat) : 0;
  const circleScale = useAnimatedStyle(() => ({
    transform: [{ scale: (worldDiameter * getWorldSizePx(camera.zoom.get())) / CIRCLE_SIZE }],
  }));
  if (!fix) return null;
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <MapAnchor camera={camera} point={toWorldPoint(fix)} width={CIRCLE_SIZE} height={CIRCLE_SIZE}>
        <Animated.View style={[StyleSheet.absoluteFill, circleScale]}>
          <View className="flex-1 rounded-full bg-userLocation opacity-10" />
        </Animated.View>
        <View className="absolute h-12 w-12 rounded-full bg-userLocation opacity-20" />
        <View
          accessible
          role="img"
          aria-label={t('map.userLocation')}
          className="h-5 w-5 rounded-full border-[3px] border-onFill bg-userLocation"
        />
      </MapAnchor>
    </View>
  );
}
