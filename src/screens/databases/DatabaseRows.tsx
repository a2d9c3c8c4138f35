import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '~/components/ui/Icon';
import { IconButton } from '~/components/ui/IconButton';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import type { Tone } from '~/components/ui/theme';
import { type DatabaseKind, getDatabaseName, type TaxonDatabase } from '~/lib/taxa/checklist';
import { joinDetails } from '~/lib/text';

const TILES: Record<DatabaseKind, { icon: IconName; tone: Tone }> = {
  imported: { icon: 'document-text-outline', tone: 'accent' },
  world: { icon: 'earth-outline', tone: 'info' },
  regional: { icon: 'leaf-outline', tone: 'success' },
  section: { icon: 'pie-chart-outline', tone: 'info' },
};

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
        leading={<IconTile {...TILES[database.kind]} />}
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
