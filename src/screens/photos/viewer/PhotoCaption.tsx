import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IdentificationNames } from '~/components/taxa/IdentificationNames';
import { Chip } from '~/components/ui/Chip';
import { Text } from '~/components/ui/Text';
import type { SqlReader } from '~/db/connection';
import { getFind } from '~/db/finds';
import { useLanguage } from '~/hooks/useLanguage';
import { useQuery } from '~/hooks/useQuery';
import { useSetting } from '~/hooks/useSettings';
import type { Find, Photo } from '~/lib/entities';
import { formatPhotoTime } from '~/lib/photos/formatPhotoTime';
import { formatCoordinates } from '~/lib/position/formatCoordinates';
import { getCoordinates } from '~/lib/position/location';
import { joinDetails } from '~/lib/text';

async function loadFind(reader: SqlReader, findId: string | null): Promise<Find | null> {
  return findId === null ? null : getFind(reader, findId);
}

interface PhotoCaptionProps {
  photo: Photo;
  isFindFormOpen: boolean;
}

/** The species, time and position of `photo`, with a link to its find. */
export function PhotoCaption({ photo, isFindFormOpen }: PhotoCaptionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const coordFormat = useSetting('coordFormat');
  const find = useQuery(loadFind, photo.findId).data;
  const coordinates = getCoordinates(photo);

  function openFind({ excursionId, id }: Find): void {
    navigation.navigate('FindForm', { excursionId, findId: id });
  }

  return (
    <View testID="caption" className="gap-0.5 px-4 py-2.5">
      <View className="min-h-12 flex-row items-center gap-3">
        <View className="flex-1">
          {find && <IdentificationNames identification={find} />}
          {find === null && (
            <Text weight="semibold">
              {t(isFindFormOpen ? 'find.newTitle' : 'photos.excursionPhoto')}
            </Text>
          )}
        </View>
        {find && !isFindFormOpen && (
          <View className="max-w-[45%]">
            <Chip label={t('photos.openFind')} numberOfLines={2} onPress={() => openFind(find)} />
          </View>
        )}
      </View>
      <Text variant="metadata">
        {joinDetails([
          formatPhotoTime(photo, language),
          coordinates && formatCoordinates(coordinates, coordFormat, language),
        ])}
      </Text>
    </View>
  );
}
