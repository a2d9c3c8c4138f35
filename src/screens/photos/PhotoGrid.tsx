import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CameraTile, PhotoJobTile, PhotoTile } from '~/components/photos/PhotoTiles';
import { TAB_LIST_PROPS } from '~/components/ui/listProps';
import type { Photo } from '~/lib/entities';
import type { PhotoJob } from '~/stores/photoJobStore';

/** The padding of each column. All add up alike, so the tiles are equally wide. */
const COLUMN_CLASSES = ['pl-3', 'px-1.5', 'pr-3'];

type GridItem =
  | { type: 'camera'; key: string }
  | { type: 'job'; key: string; job: PhotoJob }
  | { type: 'photo'; key: string; photo: Photo };

interface PhotoGridProps {
  header: ReactElement;
  /** Newest first. */
  photos: Photo[];
  /** Oldest first. */
  jobs: PhotoJob[];
  onCameraPress: () => void;
  onPhotoPress: (photoId: string) => void;
  onEndReached: () => void;
}

export function PhotoGrid({
  header,
  photos,
  jobs,
  onCameraPress,
  onPhotoPress,
  onEndReached,
}: PhotoGridProps): ReactElement {
  const items: GridItem[] = [
    { type: 'camera', key: 'camera' },
    ...jobs.map((job): GridItem => ({ type: 'job', key: `job:${job.photo.id}`, job })).reverse(),
    ...photos.map((photo): GridItem => ({ type: 'photo', key: photo.id, photo })),
  ];

  function renderTile(item: GridItem): ReactElement {
    if (item.type === 'camera') return <CameraTile onPress={onCameraPress} />;
    if (item.type === 'job') return <PhotoJobTile job={item.job} />;
    return <PhotoTile photo={item.photo} onPress={() => onPhotoPress(item.photo.id)} />;
  }

  return (
    <FlashList
      {...TAB_LIST_PROPS}
      data={items}
      numColumns={COLUMN_CLASSES.length}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReached={onEndReached}
      ListHeaderComponent={<View className="pb-3">{header}</View>}
      renderItem={({ item, index }) => (
        <View className={`pb-1.5 ${COLUMN_CLASSES[index % COLUMN_CLASSES.length]}`}>
          {renderTile(item)}
        </View>
      )}
    />
  );
}
