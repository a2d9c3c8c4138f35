import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { FILL_STYLE } from './theme';

/**
 * Fills its parent and shrinks by the part that the keyboard covers. React Native's own view does
 * nothing on edge-to-edge Android; `automaticOffset` accounts for headers and tab bars.
 */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={FILL_STYLE}>
      {children}
    </KeyboardAvoidingView>
  );
}
