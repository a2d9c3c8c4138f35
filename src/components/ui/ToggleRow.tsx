import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface ToggleRowProps {
  title: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const checkbox = (
    <View
      className={`h-[22px] w-[22px] items-center justify-center rounded border-2 ${isChecked ? 'border-primary bg-primary' : 'border-secondary'}`}
    >
      {isChecked && <Icon name="checkmark" size={17} color="onFill" />}
    </View>
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={checkbox}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}

/** The whole row is the touch target, which a native switch is too small to be with gloves. */
export function SwitchRow({ isChecked, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const track = (
    <View
      className={`w-[51px] rounded-full p-0.5 ${isChecked ? 'items-end bg-primary' : 'items-start bg-outline'}`}
    >
      <View className="h-[27px] w-[27px] rounded-full bg-onFill" />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isChecked}
      trailing={track}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}
