import type { ReactElement } from 'react';
import { splitNameSegments } from '~/lib/taxa/nameSegments';
import { Text, type TextProps } from '../ui/Text';

interface ScientificNameProps extends TextProps {
  name: string;
  rank: string;
  author?: string;
}

/** Sets genus and epithets in italics, and everything else upright. */
export function ScientificName({
  name,
  rank,
  author,
  ...textProps
}: ScientificNameProps): ReactElement {
  const { variant, color, weight } = textProps;
  return (
    <Text {...textProps}>
      {splitNameSegments(name, rank).map(({ text, isItalic }, index) => (
        <Text key={index} variant={variant} color={color} weight={weight} isItalic={isItalic}>
          {text}
        </Text>
      ))}
      {author ? <Text variant="metadata" color="secondary">{` ${author}`}</Text> : null}
    </Text>
  );
}
