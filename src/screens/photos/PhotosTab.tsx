import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailedPhotosNotice } from '~/components/photos/FailedPhotosNotice';
import { usePhotoJobs } from '~/components/photos/usePhotoJobs';
import { Chip } from '~/components/ui/Chip';
import { EmptyState } from '~/components/ui/EmptyState';
import { QueryView } from '~/components/ui/QueryView';
import { Text } from '~/components/ui/Text';
import { listPhotos } from '~/db/photos';
import { useQuery } from '~/hooks/useQuery';
import { useRowLimit } from '~/hooks/useRowLimit';
import type { ExcursionTabProps } from '~/navigation/types';
import { PhotoGrid } from './PhotoGrid';

const GRID_ORDER = 'newestFirst';

export function PhotosTab({ excursion }: ExcursionTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = { excursionId: excursion.id, findId: null };
  const { rowLimit, raiseRowLimit } = useRowLimit();
  const query = useQuery(listPhotos, scope, GRID_ORDER, rowLimit);
  const photos = query.data;
  const jobs = usePhotoJobs(scope, photos);

  const openCamera = (): void => navigation.navigate('Camera', scope);
  const openViewer = (photoId: string): void =>
    navigation.navigate('PhotoViewer', { scope, order: GRID_ORDER, photoId });
  const startSlideshow = (): void =>
    navigation.navigate('PhotoViewer', { scope, order: 'oldestFirst' });

  if (!photos) return <QueryView query={query} />;
  if (photos.length === 0 && jobs.length === 0) {
    return (
      <EmptyState
        icon="images-outline"
        title={t('photos.emptyTitle')}
        message={t('photos.emptyMessage')}
        action={{ label: t('photos.take'), icon: 'camera-outline', onPress: openCamera }}
      />
    );
  }
  return (
    <View className="flex-1">
      <View className="min-h-14 flex-row flex-wrap items-center justify-between gap-x-2 border-b border-border bg-surface py-1 pl-4 pr-3">
        <Text role="heading" variant="caption" color="secondary">
          {t('counts.photos', { count: excursion.photoCount })}
        </Text>
        {photos.length > 0 && (
          <Chip icon="play" label={t('photos.slideshow')} onPress={startSlideshow} />
        )}
      </View>
      <PhotoGrid
        header={<FailedPhotosNotice jobs={jobs} />}
        photos={photos}
        jobs={jobs}
        onCameraPress={openCamera}
        onPhotoPress={openViewer}
        onEndReached={() => raiseRowLimit(photos.length)}
      />
    </View>
  );
}
