import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordingBar } from '~/components/RecordingBar';
import { useActiveExcursion } from '~/hooks/useActiveExcursion';
import { ExcursionsScreen } from '~/screens/excursions/ExcursionsScreen';
import { MapScreen } from '~/screens/map/MapScreen';
import { MenuScreen } from '~/screens/menu/MenuScreen';
import { SitesScreen } from '~/screens/sites/SitesScreen';
import { TabBar, type TabName } from './TabBar';
import type { RootScreenProps } from './types';

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

export function HomeTabs({ navigation }: RootScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const activeExcursion = useActiveExcursion();
  const addLabel = t(activeExcursion ? 'finds.add' : 'excursions.start');

  function openForm(): void {
    if (activeExcursion) navigation.navigate('FindForm', { excursionId: activeExcursion.id });
    else navigation.navigate('ExcursionForm', {});
  }

  return (
    <>
      <RecordingBar />
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} addLabel={addLabel} onAdd={openForm} />}
      >
        <Tab.Screen name="excursions" component={ExcursionsScreen} />
        <Tab.Screen name="map" component={MapScreen} />
        <Tab.Screen name="sites" component={SitesScreen} />
        <Tab.Screen name="menu" component={MenuScreen} />
      </Tab.Navigator>
    </>
  );
}
