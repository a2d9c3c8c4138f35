import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { PhotoJobTile, PhotoTile } from '~/components/photos/PhotoTiles';
import { usePhotoJobs } from '~/components/photos/usePhotoJobs';
import { Button } from '~/components/ui/Button';
import { listPhotos } from '~/db/photos';
import { useQuery } from '~/hooks/useQuery';
import type { PhotoScope } from '~/lib/photos/pendingPhoto';
import { MediaFooter } from '../MediaScreen';

const ORDER = 'newestFirst';

interface LatestPhotoProps {
  scope: PhotoScope;
  isCapturing: boolean;
}

function LatestPhoto({ scope, isCapturing }: LatestPhotoProps): ReactElement | null {
  const navigation = useNavigation();
  const photos = useQuery(listPhotos, scope, ORDER, 1).data;
  const job = usePhotoJobs(scope, photos).at(-1);
  const photo = photos?.[0];

  function openViewer(photoId: string): void {
    if (!isCapturing) navigation.navigate('PhotoViewer', { scope, order: ORDER, photoId });
  }

  if (job) return <PhotoJobTile job={job} />;
  return photo ? <PhotoTile photo={photo} onPress={() => openViewer(photo.id)} /> : null;
}

interface ShutterBarProps extends LatestPhotoProps {
  isReady: boolean;
  onShutter: () => void;
}

export function ShutterBar({
  scope,
  isReady,
  isCapturing,
  onShutter,
}: ShutterBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisabled = !isReady || isCapturing;
  return (
    <MediaFooter>
      <View className="flex-row items-center gap-2 p-4">
        <View className="flex-1">
          <View className="w-14">
            <LatestPhoto scope={scope} isCapturing={isCapturing} />
          </View>
        </View>
        <Pressable
          role="button"
          aria-label={t('camera.shutter')}
          disabled={isDisabled}
          onPress={onShutter}
          className={`h-20 w-20 rounded-full border-4 border-onFill p-1 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
        >
          <View className="flex-1 rounded-full bg-onFill" />
        </Pressable>
        <View className="flex-1 items-end">
          <Button
            label={t('common.done')}
            isDisabled={isCapturing}
            onPress={() => navigation.goBack()}
          />
        </View>
      </View>
    </MediaFooter>
  );
}
