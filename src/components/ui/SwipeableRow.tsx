import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, type IconName } from './Icon';
import { BAR_MAX_FONT_SCALE, Text } from './Text';

export interface SwipeAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface SwipeableRowProps {
  /** The row closes when a recycling list gives it another item. */
  itemId: string;
  /** Revealed by a swipe to the left, and offered to screen readers as accessibility actions. */
  actions: readonly SwipeAction[];
  onPress: () => void;
  /** Layout classes of the pressable content. */
  className: string;
  /** Controls beside the pressable content; screen readers cannot reach nested buttons. */
  trailing?: ReactNode;
  children: ReactNode;
}

function ActionButton({ label, icon, isDestructive, onPress }: SwipeAction): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`min-w-20 items-center justify-center gap-1 px-2 active:opacity-70 ${isDestructive ? 'bg-destructive' : 'bg-primary'}`}
    >
      <Icon name={icon} color="onFill" />
      <Text
        variant="small"
        weight="semibold"
        color="onFill"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function SwipeableRow({
  itemId,
  actions,
  onPress,
  className,
  trailing,
  children,
}: SwipeableRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const isOpen = openItemId === itemId;

  useEffect(() => {
    if (openItemId !== null && openItemId !== itemId) swipeableRef.current?.close();
  }, [openItemId, itemId]);

  function runAction(action: SwipeAction | undefined): void {
    swipeableRef.current?.close();
    action?.onPress();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={40}
      onSwipeableOpenStartDrag={() => setOpenItemId(itemId)}
      onSwipeableWillClose={() => setOpenItemId(null)}
      renderRightActions={() => (
        <View aria-hidden={!isOpen} className="flex-row">
          {actions.map((action) => (
            <ActionButton key={action.icon} {...action} onPress={() => runAction(action)} />
          ))}
        </View>
      )}
    >
      <View className="flex-row items-center bg-surface">
        <Pressable
          role="button"
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            runAction(actions.find(({ label }) => label === nativeEvent.actionName))
          }
          onPress={isOpen ? undefined : () => onPress()}
          className={`flex-1 active:bg-inset ${className}`}
        >
          {children}
        </Pressable>
        {trailing}
      </View>
    </ReanimatedSwipeable>
  );
}
