import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  isRequired?: boolean;
  error?: string;
  hint?: string;
  /** An icon button at the right end of the label. */
  accessory?: ReactNode;
  onLayout?: ViewProps['onLayout'];
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" className="flex-row gap-1">
      <View className="pt-0.5">
        <Icon name="alert-circle" size={15} color="error" />
      </View>
      <Text variant="metadata" color="error" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** One divided block of a form: caption, control, and hint or error. */
export function FormField({
  label,
  isRequired = false,
  error,
  hint,
  accessory,
  onLayout,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View onLayout={onLayout} className="gap-1.5 border-b border-border bg-surface px-4 py-3">
      <View className="min-h-6 flex-row items-center">
        <Text variant="caption" color="secondary" className="flex-1">
          {isRequired ? `${label} *` : label}
        </Text>
        {accessory && <View className="-my-3 -mr-3">{accessory}</View>}
      </View>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="metadata" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
