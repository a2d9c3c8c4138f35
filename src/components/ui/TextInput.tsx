import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  Platform,
} from 'react-native';
import { FONT_FAMILIES } from './fonts';
import { useTheme } from './theme';

/** The iOS number pads have no minus key, and on Android only `numeric` has one. */
export const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A frameless input in the app's font and colours. Its parent draws the focus state. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      style={[
        {
          fontFamily: FONT_FAMILIES.regular.upright,
          fontSize: 17,
          color: colors.foreground,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}
