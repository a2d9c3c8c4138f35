import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { RegisterField } from './useFieldScroll';

interface ScrollTargetProps {
  fieldId: string;
  registerField: RegisterField;
  children: ReactNode;
}

export function ScrollTarget({
  fieldId,
  registerField,
  children,
}: ScrollTargetProps): ReactElement {
  return (
    <View ref={(view) => registerField(fieldId, view)} collapsable={false}>
      {children}
    </View>
  );
}
