import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const NOTCH_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const SMALL_PHONE_MAX_HEIGHT = 700;

/** Gives the app a phone's size and safe-area insets. In a narrow window it fills the page. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <main className="phone-frame">
      <SafeAreaInsetsContext
        value={height > SMALL_PHONE_MAX_HEIGHT ? NOTCH_INSETS : SMALL_PHONE_INSETS}
      >
        {children}
      </SafeAreaInsetsContext>
    </main>
  );
}
