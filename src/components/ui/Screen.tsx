import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from './Header';

export interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** The primary actions, fixed at the bottom. */
  footer?: ReactNode;
}

export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-2 border-t border-border bg-surface px-4 py-2.5">{children}</View>;
}

/** A pushed screen: header, content and footer inside the safe area. */
export function Screen({ children, footer, ...headerProps }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-surface"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <Header {...headerProps} />
      <View className="flex-1 bg-background">{children}</View>
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}
