import { Portal, PortalHost } from '@rn-primitives/portal';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useBackButton } from '~/hooks/useBackButton';
import { useDoubleTapGuard } from './DoubleTapGuard';
import { FadeInView } from './FadeInView';
import { useTheme } from './theme';

const OverlayCountContext = createContext<(delta: 1 | -1) => void>(() => undefined);

/** Draws the open overlays above `children`. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const blockSecondTap = useDoubleTapGuard();
  const [overlayCount, setOverlayCount] = useState(0);
  const changeOverlayCount = useCallback(
    (delta: number) => {
      setOverlayCount((count) => count + delta);
      blockSecondTap();
    },
    [blockSecondTap],
  );
  return (
    <OverlayCountContext value={changeOverlayCount}>
      {/* Phones ignore `aria-modal` on a View. A collapsable one would reparent the screens. */}
      <View
        collapsable={false}
        accessibilityElementsHidden={overlayCount > 0}
        importantForAccessibility={overlayCount > 0 ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
      <PortalHost />
    </OverlayCountContext>
  );
}

interface OverlayProps {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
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
  const { colors } = useTheme();
  const changeOverlayCount = useContext(OverlayCountContext);
  useBackButton(onBackPress);
  useAnnouncement(label);

  useEffect(() => {
    Keyboard.dismiss();
    changeOverlayCount(1);
    return () => changeOverlayCount(-1);
  }, [changeOverlayCount]);

  return (
    <Portal name={portalName}>
      <FadeInView
        key={portalName}
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onBackPress}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      >
        {children}
      </FadeInView>
    </Portal>
  );
}
