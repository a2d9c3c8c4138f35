import type { ReactElement } from 'react';
import { useLanguage } from '~/hooks/useLanguage';
import { formatDecimal } from '~/lib/numbers';
import { Text, type TextProps } from '../ui/Text';

interface QuantityProps extends TextProps {
  value: number;
  unit: string;
}

/** A measured value, followed by its unit in secondary text. */
export function Quantity({ value, unit, ...textProps }: QuantityProps): ReactElement {
  const language = useLanguage();
  return (
    <Text weight="semibold" {...textProps}>
      {formatDecimal(value, language)}
      {unit ? (
        // A nested line height would replace that of the larger value on Android.
        <Text variant="label" color="secondary" style={{ lineHeight: undefined }}>
          {` ${unit}`}
        </Text>
      ) : null}
    </Text>
  );
}
