import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { MarkerCluster } from '~/lib/map/clusters';
import { joinDetails } from '~/lib/text';
import { MapAnchor } from './MapAnchor';
import { FindSymbol, SiteSymbol } from './MarkerSymbols';
import type { AnimatedCamera } from './useAnimatedCamera';

const TARGET_SIZE = 48;
const SELECTED_SCALE = 1.3;

function describeCluster(
  { findCount, presenceCount, siteCount }: MarkerCluster,
  t: TFunction,
): string {
  const findsKey = presenceCount > 0 ? 'counts.finds' : 'map.absences';
  return joinDetails([
    siteCount > 0 && t('map.sites', { count: siteCount }),
    findCount > 0 && t(findsKey, { count: findCount }),
  ]);
}

interface ClusterButtonProps {
  camera: AnimatedCamera;
  cluster: MarkerCluster;
  isSelected: boolean;
  onPress: (markerIds: string[]) => void;
}

export const ClusterButton = memo(function ClusterButton({
  camera,
  cluster,
  isSelected,
  onPress,
}: ClusterButtonProps): ReactElement {
  const { t } = useTranslation();
  const { markerIds, findCount, presenceCount, siteCount, colorIndex } = cluster;
  return (
    <MapAnchor camera={camera} point={cluster} width={TARGET_SIZE} height={TARGET_SIZE}>
      <Pressable
        role="button"
        testID="marker"
        aria-label={describeCluster(cluster, t)}
        onPress={() => onPress(markerIds)}
        className="h-full w-full items-center justify-center active:opacity-60"
      >
        <View style={{ transform: [{ scale: isSelected ? SELECTED_SCALE : 1 }] }}>
          {siteCount > 0 ? (
            <SiteSymbol findCount={findCount} />
          ) : (
            <FindSymbol
              colorIndex={colorIndex}
              findCount={findCount}
              isAbsence={presenceCount === 0}
            />
          )}
        </View>
      </Pressable>
    </MapAnchor>
  );
});
