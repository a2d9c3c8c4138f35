import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useStores } from '~/stores/context';
import { useDoubleTapGuard } from './ui/DoubleTapGuard';
import { FadeInView } from './ui/FadeInView';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';
import { FLOATING_SHADOW } from './ui/theme';

const TOAST_DURATION_MS = 5_000;
const ERROR_TOAST_DURATION_MS = 10_000;

/** Shows the current toast at the top, clear of the keyboard. A tap dismisses it. */
export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { toast, dismissToast } = useStore(useStores().toast);
  const blockSecondTap = useDoubleTapGuard();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismissToast,
      toast.isError ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  function dismissByTap(): void {
    dismissToast();
    blockSecondTap();
  }

  if (!toast) return null;
  const { message, action, isError } = toast;
  return (
    <FadeInView
      initialOffsetY={-12}
      style={{ position: 'absolute', top: insets.top, left: 8, right: 8 }}
    >
      <View
        testID="toast"
        className={`flex-row rounded-xl ${isError ? 'bg-destructive' : 'bg-toast'}`}
        style={FLOATING_SHADOW}
      >
        <Pressable
          role="button"
          accessibilityHint={t('common.dismiss')}
          onPress={dismissByTap}
          className="min-h-12 flex-1 flex-row items-center gap-2 px-3.5 py-1 active:opacity-70"
        >
          <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} size={19} color="onFill" />
          <Text
            variant="label"
            color="onFill"
            numberOfLines={isError ? undefined : 2}
            className="flex-1"
          >
            {message}
          </Text>
        </Pressable>
        {action && (
          <Pressable
            role="button"
            onPress={() => {
              dismissByTap();
              action.onPress();
            }}
            className="max-w-[45%] justify-center pl-2 pr-4 active:opacity-70"
          >
            <Text variant="label" weight="bold" color={isError ? 'onFill' : 'toastAction'}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </FadeInView>
  );
}
