import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Coordinates } from '~/lib/entities';
import { normalizeCoordinates } from '~/lib/map/projection';

interface FindPlacement {
  /** True while a chosen point waits for `selectExcursion`. */
  needsExcursion: boolean;
  startPlacement: (point: Coordinates) => void;
  selectExcursion: (excursionId: string) => void;
  cancelPlacement: () => void;
}

/** Opens the form of a new find at a point. If `mapExcursionId` is null, it first asks for one. */
export function useFindPlacement(mapExcursionId: string | null): FindPlacement {
  const navigation = useNavigation();
  const [pendingCoordinates, setPendingCoordinates] = useState<Coordinates>();

  const startPlacement = useCallback(
    (point: Coordinates) => {
      const coordinates = normalizeCoordinates(point);
      if (mapExcursionId === null) setPendingCoordinates(coordinates);
      else navigation.navigate('FindForm', { excursionId: mapExcursionId, coordinates });
    },
    [navigation, mapExcursionId],
  );

  return {
    needsExcursion: pendingCoordinates !== undefined,
    startPlacement,
    selectExcursion: (excursionId) =>
      navigation.navigate('FindForm', { excursionId, coordinates: pendingCoordinates }),
    cancelPlacement: () => setPendingCoordinates(undefined),
  };
}
