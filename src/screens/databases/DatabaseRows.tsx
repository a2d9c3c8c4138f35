import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TaxonTile } from '~/components/taxa/TaxonTile';
import { IconButton } from '~/components/ui/IconButton';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { ORGANISM_GROUPS } from '~/lib/entities';
import { getDatabaseName, type TaxonDatabase } from '~/lib/taxa/checklist';
import { joinDetails } from '~/lib/text';

function DatabaseTile({ id, kind }: Pick<TaxonDatabase, 'id' | 'kind'>): ReactElement {
  if (kind === 'imported') return <IconTile icon="document-text-outline" />;
  if (kind === 'world') return <IconTile icon="earth-outline" tone="info" />;
  if (kind === 'regional') return <IconTile icon="leaf-outline" tone="success" />;
  const organismGroup = ORGANISM_GROUPS.find((group) => group === id) ?? null;
  return <TaxonTile taxon={{ nameStatus: 'verified', kingdom: '', organismGroup }} />;
}

interface DatabaseRowsProps {
  databases: readonly TaxonDatabase[];
  /** Adds a delete button to each row. */
  onDelete?: (database: TaxonDatabase) => void;
}

export function DatabaseRows({ databases, onDelete }: DatabaseRowsProps): ReactElement[] {
  const { t } = useTranslation();
  return databases.map((database) => (
    <View key={database.id} testID="database">
      <ListRow
        leading={<DatabaseTile id={database.id} kind={database.kind} />}
        title={getDatabaseName(database, t)}
        description={joinDetails([
          t('databases.records', { count: database.recordCount }),
          t('databases.version', { version: database.version }),
        ])}
        trailing={
          onDelete && (
            <IconButton
              icon="trash-outline"
              color="error"
              size={20}
              label={t('databases.deleteLabel', { name: database.name })}
              onPress={() => onDelete(database)}
            />
          )
        }
      />
    </View>
  ));
}
