import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '~/components/ui/Icon';
import { BAR_MAX_FONT_SCALE, Text } from '~/components/ui/Text';
import { FLOATING_SHADOW } from '~/components/ui/theme';

const TAB_ICONS = {
  excursions: 'trail-sign',
  map: 'map',
  sites: 'flag',
  menu: 'menu',
  finds: 'list',
  photos: 'images',
  series: 'analytics',
} as const satisfies Record<string, IconName>;

export type TabName = keyof typeof TAB_ICONS;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const color = isSelected ? 'accent' : 'secondary';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-[54px] min-w-14 flex-auto items-center justify-center px-1 pt-1 active:opacity-60"
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={24}
        color={color}
      />
      <Text
        variant="small"
        weight={isSelected ? 'semibold' : 'regular'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={{ fontSize: 12 }}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Pressable>
  );
}

interface TabBarProps extends BottomTabBarProps {
  addLabel: string;
  onAdd: () => void;
}

/** Four tabs around a raised button, which is an action and not a screen. */
export function TabBar({ state, navigation, insets, addLabel, onAdd }: TabBarProps): ReactElement {
  const tabButtons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as TabName}
      isSelected={index === state.index}
      onPress={() => navigation.navigate(route.name)}
    />
  ));
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className="flex-1 flex-row">{tabButtons.slice(0, 2)}</View>
      <View className="w-[17%] min-w-14 items-center">
        <Pressable
          role="button"
          aria-label={addLabel}
          onPress={onAdd}
          className="-mt-3.5 h-14 w-14 items-center justify-center rounded-full bg-add active:opacity-80"
          style={FLOATING_SHADOW}
        >
          <Icon name="add" size={32} color="onFill" />
        </Pressable>
      </View>
      <View className="flex-1 flex-row">{tabButtons.slice(2)}</View>
    </View>
  );
}
