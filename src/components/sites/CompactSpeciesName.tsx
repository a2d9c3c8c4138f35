import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage } from '~/hooks/useLanguage';
import type { Identification } from '~/lib/entities';
import { getVernacularName } from '~/lib/taxa/identification';
import { joinDetails } from '~/lib/text';
import { ScientificName } from '../taxa/ScientificName';
import { Text } from '../ui/Text';

const NAME_PROPS = { variant: 'label', weight: 'semibold' } as const;

interface CompactSpeciesNameProps {
  identification: Identification;
  /** Follows the vernacular name. */
  detail?: string;
}

/** Leads with the scientific name, by which the species lists of a site are sorted. */
export function CompactSpeciesName({
  identification,
  detail,
}: CompactSpeciesNameProps): ReactElement {
  const { scientificName, rank, nameStatus } = identification;
  const description = joinDetails([getVernacularName(identification, useLanguage()), detail]);
  return (
    <View className="flex-1 pr-1">
      {nameStatus === 'unverified' ? (
        <Text {...NAME_PROPS}>{scientificName}</Text>
      ) : (
        <ScientificName name={scientificName} rank={rank} {...NAME_PROPS} />
      )}
      {description ? (
        <Text variant="small" color="secondary">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
