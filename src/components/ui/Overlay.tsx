import { Portal } from '@rn-primitives/portal';
import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { Keyboard, View } from 'react-native';
import { useBackButton } from '~/hooks/useBackButton';

interface OverlayProps {
  label: string;
  onBackPress: () => void;
  children: ReactNode;
}

/**
 * Covers the app with a scrim. It is an ordinary view, since iOS drops a share sheet or a second
 * modal that opens while a native modal closes. `children` render at the root: they have no route
 * context, and a text input among them must own its state.
 */
export function Overlay({ label, onBackPress, children }: OverlayProps): ReactElement {
  const portalName = useId();
  useBackButton(onBackPress);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal name={portalName}>
      <View
        key={portalName}
        role="dialog"
        aria-modal
        aria-label={label}
        className="absolute inset-0 bg-scrim"
      >
        {children}
      </View>
    </Portal>
  );
}
