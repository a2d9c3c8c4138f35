import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChecklistEntry } from '~/components/taxa/ChecklistEntry';
import { Text } from '~/components/ui/Text';
import type { SpeciesRecord } from '~/lib/speciesList/speciesRecord';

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
  return records.map((record, index) => (
    <View key={index} testID="previewRecord" className="border-b border-inset bg-surface px-4 py-2">
      <ChecklistEntry record={record} />
    </View>
  ));
}
