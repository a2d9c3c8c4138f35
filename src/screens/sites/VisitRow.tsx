import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTile } from '~/components/DateTile';
import { Badge } from '~/components/ui/Badge';
import { ListRow } from '~/components/ui/ListRow';
import type { Visit } from '~/db/visits';
import { useLanguage } from '~/hooks/useLanguage';
import { isActiveExcursion } from '~/lib/finds/findDraft';
import { joinDetails } from '~/lib/text';
import { formatDate } from '~/lib/time/formatTime';

export function VisitRow({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const speciesText = t('counts.species', { count: visit.speciesCount });
  return (
    <View testID="visit">
      <ListRow
        title={formatDate(visit.date, language, 'monthYear')}
        description={joinDetails([speciesText, visit.observers])}
        leading={<DateTile date={visit.date} />}
        trailing={isActiveExcursion(visit) && <Badge tone="success" label={t('recording.badge')} />}
        hasChevron
        onPress={() => navigation.navigate('Excursion', { excursionId: visit.id })}
      />
    </View>
  );
}
