import { BackHandler } from 'react-native';
import type { BackButtonService } from '~/services/backButton';

export const backButton: BackButtonService = {
  subscribe(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};
