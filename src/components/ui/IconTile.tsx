import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { TINT_CLASSES, type Tone } from './theme';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

/** The tinted square at the start of a row. */
export function IconTile({ icon, tone = 'accent' }: IconTileProps): ReactElement {
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-[10px] ${TINT_CLASSES[tone]}`}>
      <Icon name={icon} color={tone} />
    </View>
  );
}
