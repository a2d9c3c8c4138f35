import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScientificName } from '~/components/taxa/ScientificName';
import { SynonymLine } from '~/components/taxa/SynonymLine';
import { Text } from '~/components/ui/Text';
import type { SpeciesRecord } from '~/lib/speciesList/speciesRecord';
import { getKingdomLabel, getRankLabel } from '~/lib/taxa/taxonLabels';
import { joinDetails } from '~/lib/text';

function RecordRow({ record }: { record: SpeciesRecord }): ReactElement {
  const { t } = useTranslation();
  const { scientificName, author, rank, family, kingdom, acceptedName, vernacular } = record;
  const details = joinDetails([getRankLabel(rank, t), family, getKingdomLabel(kingdom, t)]);
  return (
    <View testID="previewRecord" className="border-b border-inset bg-surface px-4 py-2">
      <ScientificName
        weight="semibold"
        numberOfLines={3}
        name={scientificName}
        rank={rank}
        author={author}
      />
      {acceptedName !== null && (
        <SynonymLine label={t('speciesImport.synonymOf')} name={acceptedName} rank={rank} />
      )}
      {vernacular !== '' && (
        <Text variant="label" numberOfLines={2}>
          {vernacular}
        </Text>
      )}
      {details !== '' && (
        <Text variant="metadata" color="secondary" numberOfLines={2}>
          {details}
        </Text>
      )}
    </View>
  );
}

/** The first records of a file, as the search will show them. */
export function RecordPreview({ records }: { records: readonly SpeciesRecord[] }): ReactNode {
  const { t } = useTranslation();
  if (records.length === 0) {
    return (
      <Text variant="label" color="secondary" className="bg-surface px-4 py-3">
        {t('speciesImport.previewEmpty')}
      </Text>
    );
  }
  return records.map((record, index) => <RecordRow key={index} record={record} />);
}
