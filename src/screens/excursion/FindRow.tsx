import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IdentificationNames } from '~/components/taxa/IdentificationNames';
import { TaxonTile } from '~/components/taxa/TaxonTile';
import { IconButton } from '~/components/ui/IconButton';
import { SwipeableRow } from '~/components/ui/SwipeableRow';
import { Text } from '~/components/ui/Text';
import { type FindSummary, setFindCount } from '~/db/finds';
import { playSaveHaptic, useFeedback } from '~/hooks/useFeedback';
import { useFindDeletion } from '~/hooks/useFindDeletion';
import { useLanguage } from '~/hooks/useLanguage';
import { useDatabase } from '~/hooks/useRecordStorage';
import { formatStandaloneValue } from '~/lib/attributes/formatAttributeValue';
import type { Attribute, Position } from '~/lib/entities';
import { getObservedTime } from '~/lib/finds/findDraft';
import { isJsonEqual } from '~/lib/json';
import { formatAccuracy } from '~/lib/position/formatCoordinates';
import { getDisplayName } from '~/lib/taxa/identification';
import { joinDetails } from '~/lib/text';
import { formatTime } from '~/lib/time/formatTime';
import { incrementFindCount, needsRequiredValues } from '~/operations/quickEntry';
import { useServices } from '~/services/context';

function describePosition({ positionSource, accuracyM }: Position, t: TFunction): string | null {
  if (positionSource !== 'gps') return t(`finds.positionSource.${positionSource}`);
  return accuracyM === null ? null : formatAccuracy(accuracyM);
}

function FindTile({ find }: { find: FindSummary }): ReactElement {
  const { files } = useServices();
  return (
    <TaxonTile taxon={find}>
      {find.firstPhotoUri !== null && (
        <Image
          source={{ uri: files.getStorageUri(find.firstPhotoUri) }}
          recyclingKey={find.id}
          style={StyleSheet.absoluteFill}
        />
      )}
      {find.photoCount > 1 && (
        <View className="absolute bottom-0 right-0 rounded-tl-md bg-mediaScrim px-1">
          <Text
            variant="small"
            weight="semibold"
            color="onFill"
            allowFontScaling={false}
          >{`×${find.photoCount}`}</Text>
        </View>
      )}
    </TaxonTile>
  );
}

function CountControl({ find }: { find: FindSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const { runWithRetry, showUndoToast } = useFeedback();
  const name = getDisplayName(find, useLanguage());

  async function incrementCount(): Promise<void> {
    if (await needsRequiredValues(database, find)) {
      navigation.navigate('FindForm', { excursionId: find.excursionId, findId: find.id, count: 1 });
      return;
    }
    const { previousCount, count } = await incrementFindCount(database, find.id);
    playSaveHaptic();
    showUndoToast(t('quickEntry.countRaised', { name, count }), () =>
      database.write((transaction) =>
        setFindCount(transaction, find.id, previousCount, Date.now()),
      ),
    );
  }

  return (
    <View className="flex-row items-center gap-1 pr-3">
      <Text
        testID="count"
        variant={(find.count ?? 0) < 1000 ? 'header' : 'metadata'}
        weight="semibold"
      >
        {find.count}
      </Text>
      <IconButton
        icon="add"
        label={t('quickEntry.raiseCount', { name })}
        onPress={() => runWithRetry(incrementCount)}
      />
    </View>
  );
}

interface FindRowProps {
  find: FindSummary;
  attributes: Attribute[];
}

/** Memoized by content, because each write reloads every find of the list as a new object. */
export const FindRow = memo(function FindRow({ find, attributes }: FindRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const confirmDeletion = useFindDeletion();
  const valueTexts = attributes.map((attribute) => {
    const value = find.values[attribute.id];
    return value !== undefined && formatStandaloneValue(attribute, value, language, t);
  });
  const details = [
    formatTime(getObservedTime(find)),
    find.count === 0 && t('finds.absent'),
    describePosition(find, t),
    ...valueTexts,
  ];

  return (
    <View testID="find" className="border-b border-inset">
      <SwipeableRow
        itemId={find.id}
        actions={[
          {
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => confirmDeletion(find),
          },
        ]}
        onPress={() =>
          navigation.navigate('FindForm', { excursionId: find.excursionId, findId: find.id })
        }
        trailing={<CountControl find={find} />}
        className="flex-row items-center gap-3 py-2.5 pl-4 pr-2"
      >
        <FindTile find={find} />
        <View className="flex-1">
          <IdentificationNames identification={find} />
          <Text variant="metadata" color="secondary" numberOfLines={1}>
            {joinDetails(details)}
          </Text>
        </View>
      </SwipeableRow>
    </View>
  );
}, isJsonEqual);
