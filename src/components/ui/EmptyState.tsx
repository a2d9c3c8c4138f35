import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, type Tone } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Technical text that the user can copy into a bug report. */
  detail?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  detail,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-7 py-6"
    >
      <View
        className={`mb-4 h-24 w-24 items-center justify-center rounded-full ${TINT_CLASSES[tone]}`}
      >
        <Icon name={icon} size={48} color={tone} />
      </View>
      <Text role="heading" variant="header" className="text-center">
        {title}
      </Text>
      <Text variant="label" color="secondary" className="mt-1 text-center">
        {message}
      </Text>
      {action && <Button className="mt-5 min-w-44 max-w-full" {...action} />}
      {detail ? (
        <Text selectable variant="small" color="secondary" className="mt-5 text-center">
          {detail}
        </Text>
      ) : null}
    </ScrollView>
  );
}
