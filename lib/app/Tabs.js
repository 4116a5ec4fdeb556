import {
  mdiCalendarCheckOutline,
  mdiTimerOutline,
  mdiCogOutline,
  mdiImageMultipleOutline,
  mdiViewDashboardOutline,
} from '@mdi/js';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {BoardsScreen} from '../board';
import {ImportHost} from '../import';
import {LibraryScreen} from '../library';
import {PracticeScreen, ProgressScreen, ReminderHost} from '../practice';
import {SettingsScreen} from '../settings';
import Icon from '../ui/Icon';
import {TAB_BAR_HEIGHT} from '../ui/theme';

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

export default function Tabs() {
  const {t} = useTranslation('app');
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();
  return (
    <>
      <Tab.Navigator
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
