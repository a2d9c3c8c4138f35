import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { BAR_MAX_FONT_SCALE, Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Forms and pickers close; other screens go back. */
  dismissal?: 'back' | 'close';
  /** Icon buttons at the right edge. */
  actions?: ReactNode;
}

/** The header of a pushed screen. */
export function Header({
  title,
  subtitle,
  dismissal = 'back',
  actions,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center border-b border-border bg-surface py-1 pl-1 pr-2">
      <IconButton
        variant="plain"
        size={26}
        icon={dismissal === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${dismissal}`)}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1 pr-2">
        <Text
          role="heading"
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="metadata"
            color="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

/** The header of a root tab. */
export function TitleHeader({
  title,
  actions,
}: Pick<HeaderProps, 'title' | 'actions'>): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-1 border-b border-border bg-surface pl-4 pr-3">
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className="flex-1"
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}
