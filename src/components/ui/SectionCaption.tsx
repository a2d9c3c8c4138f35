import type { ReactElement } from 'react';
import { Text } from './Text';

export function SectionCaption({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="caption" color="secondary" className="px-4 pb-2 pt-4">
      {title}
    </Text>
  );
}
