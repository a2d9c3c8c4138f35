import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootRoutes } from './types';

export const Stack = createNativeStackNavigator<RootRoutes>();

export const DEFAULT_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 the back gesture starts anywhere by default, and would compete with map panning.
  fullScreenGestureEnabled: false,
};

/** Forms slide up but are no native modals, which on iOS would cover toasts and sheets. */
export const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
};
