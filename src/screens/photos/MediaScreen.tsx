import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '~/components/ui/IconButton';
import { BAR_MAX_FONT_SCALE, Text } from '~/components/ui/Text';
import { ThemeProvider } from '~/components/ui/theme';

/** A black screen, whose content uses the dark colours in either theme. */
export function MediaScreen({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <View className="flex-1 bg-media">{children}</View>
    </ThemeProvider>
  );
}

interface MediaHeaderProps {
  title: string;
  /** A control at the right edge. */
  action?: ReactNode;
}

export function MediaHeader({ title, action }: MediaHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-mediaScrim" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center px-2">
        <View className="flex-1">
          <IconButton
            variant="plain"
            color="onFill"
            size={28}
            icon="close"
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        </View>
        <Text
          role="heading"
          weight="semibold"
          color="onFill"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        <View className="flex-1 items-end">{action}</View>
      </View>
    </View>
  );
}

export function MediaFooter({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="mt-auto bg-mediaScrim" style={{ paddingBottom: insets.bottom }}>
      {children}
    </View>
  );
}
