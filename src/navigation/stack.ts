import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootRoutes } from './types';

export const Stack = createNativeStackNavigator<RootRoutes>();

/** Forms slide up but are no native modals, which on iOS would cover toasts and sheets. */
export const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
};
