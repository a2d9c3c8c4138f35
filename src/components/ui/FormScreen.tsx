import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer, Screen, type ScreenProps } from './Screen';
import { useTheme } from './theme';

/** Room below the focused input for its error message. */
const FIELD_CLEARANCE = 40;

export type FormScrollView = KeyboardAwareScrollViewRef;

interface FormScreenProps extends ScreenProps {
  footer: ReactNode;
  /** Notices between the header and the scrolling content. */
  notices?: ReactNode;
  scrollRef?: Ref<FormScrollView>;
}

/** A scrolling screen whose footer and focused input stay above the keyboard. */
export function FormScreen({
  children,
  footer,
  notices,
  scrollRef,
  ...headerProps
}: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen dismissal="close" {...headerProps}>
      {notices}
      <KeyboardAwareScrollView
        ref={scrollRef}
        style={{ flex: 1, backgroundColor: colors.surface }}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          <Footer>{footer}</Footer>
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}
