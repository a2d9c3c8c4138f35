import { Keyboard } from 'react-native';

/** Shared by every FlashList inside a tab. */
export const TAB_LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // The keyboard covers the last rows and the tab bar, and iOS has no key that hides it.
  onScrollBeginDrag: () => Keyboard.dismiss(),
  // FlashList would otherwise hold the first visible row still, and hide a new row above it.
  maintainVisibleContentPosition: { disabled: true },
  // The last row scrolls clear of the tab bar's raised button.
  contentContainerStyle: { paddingBottom: 24 },
} as const;
