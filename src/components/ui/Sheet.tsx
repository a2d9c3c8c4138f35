import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from './AboveKeyboard';
import { FadeInView } from './FadeInView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { BAR_MAX_FONT_SCALE, Text } from './Text';

const MIN_SCRIM_HEIGHT = 24;

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. Long content must scroll itself. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onBackPress={onClose}>
      <AboveKeyboard>
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="grow"
          style={{ minHeight: insets.top + MIN_SCRIM_HEIGHT }}
          onPress={() => onClose()}
        />
        <FadeInView initialOffsetY={20} style={{ flexShrink: 1 }}>
          <View
            className="shrink rounded-t-2xl bg-surface"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center py-2 pl-4 pr-2">
              <Text
                role="heading"
                variant="header"
                numberOfLines={3}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                className="flex-1 py-2"
              >
                {title}
              </Text>
              <IconButton
                icon="close"
                color="secondary"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            {children}
          </View>
        </FadeInView>
      </AboveKeyboard>
    </Overlay>
  );
}
