import {
  mdiCalendarCheckOutline,
  mdiTimerOutline,
  mdiCogOutline,
  mdiImageMultipleOutline,
  mdiViewDashboardOutline,
} from '@mdi/js';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useNavigationState} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {BoardsScreen} from '../board';
import {ImportHost} from '../import';
import {LibraryScreen} from '../library';
import {PracticeScreen, ProgressScreen, ReminderHost} from '../practice';
import {SettingsScreen} from '../settings';
import Icon from '../ui/Icon';
import {TAB_BAR_HEIGHT} from '../ui/theme';

const styles = {scene: {flex: 1}};

const Tab = createBottomTabNavigator();

const TABS = [
  {name: 'Library', component: LibraryScreen, icon: mdiImageMultipleOutline},
  {name: 'Boards', component: BoardsScreen, icon: mdiViewDashboardOutline},
  {name: 'Practice', component: PracticeScreen, icon: mdiTimerOutline},
  {name: 'Progress', component: ProgressScreen, icon: mdiCalendarCheckOutline},
  {name: 'Settings', component: SettingsScreen, icon: mdiCogOutline},
];

const tabIcon = (icon) =>
  function TabIcon({color}) {
    return <Icon name={icon} color={color} />;
  };

/** A browser keeps the other tabs on the page, where Tab would go through them. */
function Scene({route, children}) {
  const open = useNavigationState(
    ({routes, index}) => routes[index].key === route.key,
  );
  return (
    <View inert={!open} style={styles.scene}>
      {children}
    </View>
  );
}

const inScene = ({route, children}) => <Scene route={route}>{children}</Scene>;

export default function Tabs() {
  const {t} = useTranslation('app');
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();
  return (
    <>
      <Tab.Navigator
        screenLayout={inScene}
        screenOptions={{
          headerShown: false,
          tabBarStyle: {height: TAB_BAR_HEIGHT + bottom},
          tabBarInactiveTintColor: colors.secondaryText,
        }}>
        {TABS.map(({name, component, icon}) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(`tabs.${name}`),
              tabBarAccessibilityLabel: t(`tabs.${name}`),
              tabBarIcon: tabIcon(icon),
            }}
          />
        ))}
      </Tab.Navigator>
      <ImportHost />
      <ReminderHost />
    </>
  );
}
