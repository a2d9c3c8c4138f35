import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { QueryView } from '~/components/ui/QueryView';
import { Sheet } from '~/components/ui/Sheet';
import { listMarkerRecords, type MarkerRecord } from '~/db/mapLists';
import { useQuery } from '~/hooks/useQuery';
import { useRowLimit } from '~/hooks/useRowLimit';
import type { MapMarker } from '~/lib/map/markers';
import { MarkerRecordRow } from './MarkerRecordRow';
import { useOpenRecord } from './useOpenRecord';

interface MarkerListSheetProps {
  markers: readonly MapMarker[];
  onClose: () => void;
}

/** Lists the sites and finds at one position. */
export function MarkerListSheet({ markers, onClose }: MarkerListSheetProps): ReactElement {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { rowLimit, raiseRowLimit } = useRowLimit();
  const markerIds = markers.map(({ id }) => id);
  const query = useQuery(listMarkerRecords, markerIds, rowLimit);
  const findCount = markers.filter(({ kind }) => kind !== 'site').length;
  const title =
    findCount > 0
      ? t('map.findsAtPosition', { count: findCount })
      : t('map.sites', { count: markers.length });

  function selectRecord(record: MarkerRecord): void {
    onClose();
    openRecord(record);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <QueryView query={query}>
        {(records) => (
          <FlatList
            data={records}
            onEndReached={() => raiseRowLimit(records.length)}
            renderItem={({ item: record }) => (
              <MarkerRecordRow
                record={record}
                className="border-b border-inset px-4 py-2.5"
                onPress={selectRecord}
              />
            )}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
