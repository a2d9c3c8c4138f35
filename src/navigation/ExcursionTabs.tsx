import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { RecordingBar } from '~/components/RecordingBar';
import { Header } from '~/components/ui/Header';
import { QueryView } from '~/components/ui/QueryView';
import { getExcursionSummary } from '~/db/excursions';
import { useQuery } from '~/hooks/useQuery';
import { ExcursionHeader } from '~/screens/excursion/ExcursionHeader';
import { FindsTab } from '~/screens/excursion/FindsTab';
import { MapTab } from '~/screens/map/MapTab';
import { PhotosTab } from '~/screens/photos/PhotosTab';
import { SeriesTab } from '~/screens/series/SeriesTab';
import { TabBar, type TabName } from './TabBar';
import type { RootScreenProps } from './types';

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

export function ExcursionTabs({ navigation, route }: RootScreenProps<'Excursion'>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getExcursionSummary, route.params.excursionId);
  const isFocused = useIsFocused();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const excursion = query.data;
  if (!excursion) {
    return (
      <>
        <RecordingBar />
        <Header title="" />
        <QueryView query={query} />
      </>
    );
  }
  const openFindForm = (): void => navigation.navigate('FindForm', { excursionId: excursion.id });
  return (
    <>
      <RecordingBar />
      {/* With the keyboard up, the search results need the header's space. */}
      {!(isFocused && isKeyboardVisible) && <ExcursionHeader excursion={excursion} />}
      <Tab.Navigator
        key={excursion.id}
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} addLabel={t('finds.add')} onAdd={openFindForm} />}
      >
        <Tab.Screen name="finds">{() => <FindsTab excursion={excursion} />}</Tab.Screen>
        <Tab.Screen name="map">{() => <MapTab excursion={excursion} />}</Tab.Screen>
        <Tab.Screen name="photos">{() => <PhotosTab excursion={excursion} />}</Tab.Screen>
        <Tab.Screen name="series">{() => <SeriesTab excursion={excursion} />}</Tab.Screen>
      </Tab.Navigator>
    </>
  );
}
