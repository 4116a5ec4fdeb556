import {mdiCogOutline, mdiImageMultipleOutline} from '@mdi/js';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'react-native-paper';

import {ImportHost} from '../import';
import {LibraryScreen} from '../library';
import {SettingsScreen} from '../settings';
import Icon from '../ui/Icon';

const Tab = createBottomTabNavigator();

const TABS = [
  {name: 'Library', component: LibraryScreen, icon: mdiImageMultipleOutline},
  {name: 'Settings', component: SettingsScreen, icon: mdiCogOutline},
];

const tabIcon = (icon) =>
  function TabIcon({color}) {
    return <Icon name={icon} color={color} />;
  };

export default function Tabs() {
  const {t} = useTranslation('app');
  const {colors} = useTheme();
  return (
    <>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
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
    </>
  );
}
