import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { listPhotos } from '~/db/photos';
import { useQuery } from '~/hooks/useQuery';
import { Chip } from '../ui/Chip';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { FailedPhotosNotice } from './FailedPhotosNotice';
import { CameraTile, PhotoJobTile, PhotoTile } from './PhotoTiles';
import { usePhotoJobs } from './usePhotoJobs';

const ORDER = 'oldestFirst';

interface FindPhotoFieldProps {
  excursionId: string;
  /** The find may be unsaved. */
  findId: string;
  onCameraOpen: () => void;
}

export function FindPhotoField({ onCameraOpen, ...scope }: FindPhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useQuery(listPhotos, scope, ORDER);
  const jobs = usePhotoJobs(scope, query.data);

  function openCamera(): void {
    Keyboard.dismiss();
    onCameraOpen();
    navigation.navigate('Camera', scope);
  }

  function openViewer(photoId: string): void {
    Keyboard.dismiss();
    navigation.navigate('PhotoViewer', { scope, order: ORDER, photoId });
  }

  return (
    <>
      <FormField label={t('tabs.photos')}>
        <View className="flex-row flex-wrap gap-2">
          {query.data?.map((photo) => (
            <View key={photo.id} className="w-20">
              <PhotoTile photo={photo} onPress={() => openViewer(photo.id)} />
            </View>
          ))}
          {jobs.map((job) => (
            <View key={job.photo.id} className="w-20">
              <PhotoJobTile job={job} />
            </View>
          ))}
          <View className="w-20">
            <CameraTile onPress={openCamera} />
          </View>
        </View>
      </FormField>
      {query.status === 'error' && (
        <Notice tone="error" message={t('errors.loadTitle')}>
          <Chip icon="refresh" label={t('common.retry')} onPress={query.retry} />
        </Notice>
      )}
      <FailedPhotosNotice jobs={jobs} />
    </>
  );
}
