import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '~/components/ui/Chip';
import {
  type AttributeLock,
  deleteAttributeLock,
  listAttributeLocks,
  upsertAttributeLock,
} from '~/db/attributeLocks';
import { useFeedback } from '~/hooks/useFeedback';
import { useLanguage } from '~/hooks/useLanguage';
import { useQuery } from '~/hooks/useQuery';
import { useDatabase } from '~/hooks/useRecordStorage';
import { formatAttributeValue } from '~/lib/attributes/formatAttributeValue';

/** Shows the values that each quick find gets. A tap releases the lock. */
export function LockedValues({ excursionId }: { excursionId: string }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const database = useDatabase();
  const { runWithRetry, showUndoToast } = useFeedback();
  const locks = useQuery(listAttributeLocks, excursionId).data;
  if (!locks?.length) return null;

  async function releaseLock({ attribute, value }: AttributeLock): Promise<void> {
    await database.write((transaction) =>
      deleteAttributeLock(transaction, excursionId, attribute.id),
    );
    showUndoToast(t('quickEntry.lockReleased', { label: attribute.label }), () =>
      database.write((transaction) =>
        upsertAttributeLock(transaction, excursionId, attribute.id, value),
      ),
    );
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-3"
    >
      {locks.map((lock) => {
        const { attribute, value } = lock;
        const valueText = formatAttributeValue(attribute, value, language, t);
        const label = attribute.type === 'boolean' ? valueText : `${attribute.label}: ${valueText}`;
        return (
          <Chip
            key={attribute.id}
            variant="warning"
            icon="lock-closed"
            trailingIcon="close"
            label={label}
            accessibilityLabel={t('quickEntry.releaseLock', { label })}
            onPress={() => runWithRetry(() => releaseLock(lock))}
          />
        );
      })}
    </ScrollView>
  );
}
