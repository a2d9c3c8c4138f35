import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SpeciesRecord } from '~/lib/speciesList/speciesRecord';
import { getKingdomLabel, getRankLabel } from '~/lib/taxa/taxonLabels';
import { joinDetails } from '~/lib/text';
import { Text } from '../ui/Text';
import { ScientificName } from './ScientificName';
import { SynonymLine } from './SynonymLine';

interface ChecklistEntryProps {
  record: SpeciesRecord;
  isMisapplied?: boolean;
}

/** The text lines of a name in a search result or an import preview. */
export function ChecklistEntry({
  record,
  isMisapplied = false,
}: ChecklistEntryProps): ReactElement {
  const { t } = useTranslation();
  const { scientificName, author, rank, family, kingdom, acceptedName, vernacular } = record;
  const details = joinDetails([getRankLabel(rank, t), family, getKingdomLabel(kingdom, t)]);
  return (
    <View>
      <ScientificName
        weight="semibold"
        numberOfLines={3}
        name={scientificName}
        rank={rank}
        author={author}
      />
      {acceptedName !== null && (
        <SynonymLine
          label={t(isMisapplied ? 'search.misappliedTo' : 'search.synonymOf')}
          name={acceptedName}
          rank={rank}
        />
      )}
      {vernacular !== '' && (
        <Text variant="label" numberOfLines={2}>
          {vernacular}
        </Text>
      )}
      {details !== '' && (
        <Text variant="metadata" color="secondary" numberOfLines={3}>
          {details}
        </Text>
      )}
    </View>
  );
}
