import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorNotice } from '~/components/ErrorNotice';
import { IdentificationNames } from '~/components/taxa/IdentificationNames';
import { Chip } from '~/components/ui/Chip';
import { Text } from '~/components/ui/Text';
import type { SqlReader } from '~/db/connection';
import { getFind } from '~/db/finds';
import { getPhoto } from '~/db/photos';
import { useLanguage } from '~/hooks/useLanguage';
import { useQuery } from '~/hooks/useQuery';
import { useSetting } from '~/hooks/useSettings';
import type { Find, Photo } from '~/lib/entities';
import { formatPhotoTime } from '~/lib/photos/formatPhotoTime';
import { formatCoordinates } from '~/lib/position/formatCoordinates';
import { getCoordinates } from '~/lib/position/location';
import { joinDetails } from '~/lib/text';

interface CaptionData {
  photo: Photo;
  find: Find | null;
}

async function loadCaption(reader: SqlReader, photoId: string): Promise<CaptionData | null> {
  const photo = await getPhoto(reader, photoId);
  return photo && { photo, find: photo.findId ? await getFind(reader, photo.findId) : null };
}

interface PhotoCaptionProps {
  photoId: string;
  isFindFormOpen: boolean;
}

/** The species, time and position of a photo, with a link to its find. */
export function PhotoCaption({ photoId, isFindFormOpen }: PhotoCaptionProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const coordFormat = useSetting('coordFormat');
  const query = useQuery(loadCaption, photoId);
  if (query.status === 'error') return <ErrorNotice error={query.error} />;
  if (!query.data) return null;

  const { photo, find } = query.data;
  const coordinates = getCoordinates(photo);

  function openFind({ excursionId, id }: Find): void {
    navigation.navigate('FindForm', { excursionId, findId: id });
  }

  return (
    <View testID="caption" className="gap-0.5 px-4 py-2.5">
      <View className="flex-row flex-wrap-reverse items-center justify-between gap-x-3">
        <View className="max-w-full">
          {find ? (
            <IdentificationNames identification={find} />
          ) : (
            <Text weight="semibold">
              {t(isFindFormOpen ? 'find.newTitle' : 'photos.excursionPhoto')}
            </Text>
          )}
        </View>
        {find && !isFindFormOpen && (
          <Chip label={t('photos.openFind')} onPress={() => openFind(find)} />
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
