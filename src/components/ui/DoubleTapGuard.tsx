import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { type GestureResponderEvent, View, type ViewStyle } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const BLOCKED_AREA_SIZE = 56;

type Area = Pick<ViewStyle, 'left' | 'top' | 'width' | 'height'>;

const DoubleTapGuardContext = createContext<() => void>(() => undefined);

/** Keeps the second tap of a double tap from pressing a control that the first tap revealed. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const viewRef = useRef<View>(null);
  const lastTouchAreaRef = useRef<Area | null>(null);
  const [blockedArea, setBlockedArea] = useState<Area | null>(null);
  const blockSecondTap = useCallback(() => setBlockedArea(lastTouchAreaRef.current), []);

  useEffect(() => {
    if (!blockedArea) return;
    const timer = setTimeout(() => setBlockedArea(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [blockedArea]);

  /** Returns false, so that the touch still reaches its target. */
  function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
    // React Native leaves the event's `currentTarget` null while it negotiates the responder.
    const origin = viewRef.current?.getBoundingClientRect();
    if (!origin) return false;
    lastTouchAreaRef.current = {
      left: nativeEvent.pageX - origin.x - BLOCKED_AREA_SIZE / 2,
      top: nativeEvent.pageY - origin.y - BLOCKED_AREA_SIZE / 2,
      width: BLOCKED_AREA_SIZE,
      height: BLOCKED_AREA_SIZE,
    };
    return false;
  }

  return (
    <View
      ref={viewRef}
      collapsable={false}
      className="flex-1"
      onStartShouldSetResponderCapture={recordTouch}
    >
      <DoubleTapGuardContext value={blockSecondTap}>{children}</DoubleTapGuardContext>
      {blockedArea && <View collapsable={false} className="absolute" style={blockedArea} />}
    </View>
  );
}

/** Returns the function to call when a tap replaces the content at its position. */
export function useDoubleTapGuard(): () => void {
  return useContext(DoubleTapGuardContext);
}
