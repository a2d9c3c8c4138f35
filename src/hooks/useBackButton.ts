import { useEffect, useEffectEvent } from 'react';
import { useServices } from '~/services/context';

/** Makes Android's back button call `onPress` while the calling component is mounted. */
export function useBackButton(onPress: () => void): void {
  const { backButton } = useServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => backButton.subscribe(() => handlePress()), [backButton]);
}
