import { useNavigation } from '@react-navigation/native';
import type { MarkerRecord } from '~/db/mapLists';

/** Returns the function that opens the screen of a find or a site. */
export function useOpenRecord(): (record: MarkerRecord) => void {
  const navigation = useNavigation();
  return (record) => {
    if ('excursionId' in record)
      navigation.navigate('FindForm', { excursionId: record.excursionId, findId: record.id });
    else navigation.navigate('Site', { siteId: record.id });
  };
}
