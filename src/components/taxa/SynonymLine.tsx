import type { ReactElement } from 'react';
import { Text } from '../ui/Text';
import { ScientificName } from './ScientificName';

interface SynonymLineProps {
  label: string;
  name: string;
  rank: string;
}

export function SynonymLine({ label, name, rank }: SynonymLineProps): ReactElement {
  return (
    <Text variant="metadata" color="synonym">
      {`≡ ${label} `}
      <ScientificName variant="metadata" color="synonym" name={name} rank={rank} />
    </Text>
  );
}
