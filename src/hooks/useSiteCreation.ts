import { useNavigation } from '@react-navigation/native';
import { useStores } from '~/stores/context';

/** Returns the function that opens the form for a new site. `onCreated` runs after it is saved. */
export function useSiteCreation(onCreated: (siteId: string) => void): () => void {
  const navigation = useNavigation();
  const { screenResults } = useStores();
  return () => {
    screenResults.expectResult('SiteForm', onCreated);
    navigation.navigate('SiteForm', {});
  };
}
