import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActiveExcursion } from '~/hooks/useActiveExcursion';
import { useLocation } from '~/hooks/useLocation';
import { formatAccuracy } from '~/lib/position/formatCoordinates';
import { isLocationBlocked } from '~/lib/position/location';
import { Icon } from './ui/Icon';
import { BAR_MAX_FONT_SCALE, Text } from './ui/Text';

const TEXT_PROPS = {
  variant: 'label',
  weight: 'semibold',
  color: 'onFill',
  numberOfLines: 1,
  maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
} as const;

function LiveAccuracy(): ReactElement {
  const { t } = useTranslation();
  const { fix, access } = useLocation();
  const isBlocked = isLocationBlocked(access);
  const missingFixText = t(isBlocked ? 'recording.locationOff' : 'recording.noFix');
  return (
    <>
      <Icon name={isBlocked ? 'warning-outline' : 'locate'} size={17} color="onFill" />
      <Text {...TEXT_PROPS}>{fix ? formatAccuracy(fix.accuracyM) : missingFixText}</Text>
    </>
  );
}

/** Fills the status bar area above a tab navigator, and shows the active excursion there. */
export function RecordingBar(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const excursion = useActiveExcursion();
  if (!excursion) return <View className="bg-surface" style={{ height: insets.top }} />;
  return (
    <View className="bg-recording" style={{ paddingTop: insets.top }}>
      {isFocused && <StatusBar style="light" />}
      <Pressable
        role="button"
        testID="recordingBar"
        accessibilityHint={t('recording.returnHint')}
        onPress={() =>
          navigation.navigate('Excursion', { excursionId: excursion.id }, { pop: true })
        }
        className="min-h-12 flex-row items-center gap-2 px-4 active:opacity-70"
      >
        <View className="h-2 w-2 rounded-full bg-onFill" />
        <Text {...TEXT_PROPS} className="flex-1">
          {excursion.name}
        </Text>
        <LiveAccuracy />
        <Icon name="chevron-forward" size={17} color="onFill" />
      </Pressable>
    </View>
  );
}
