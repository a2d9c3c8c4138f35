import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';

interface ButtonPairProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Two footer buttons, stacked if their labels do not fit side by side. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button variant="tinted" className="flex-auto" {...secondary} />
      <Button className="flex-auto" {...primary} />
    </View>
  );
}
