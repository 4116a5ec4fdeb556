import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTheme} from 'react-native-paper';

import {BoardScreen} from '../board';
import {CaptureScreen} from '../capture';
import {DuplicatesScreen} from '../duplicates';
import {EditorScreen} from '../editor';
import {ImportMenu} from '../import';
import {IndexHost} from '../indexing';
import {LightboxScreen} from '../lightbox';
import {SessionScreen} from '../practice';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

// These are drawn over the screen that opened them, and bring their own fade.
const OVER = {
  presentation: 'containedTransparentModal',
  animation: 'none',
  contentStyle: {backgroundColor: 'transparent'},
};

// From iOS 26, a drag to the right anywhere would swipe the screen away.
const OWNS_DRAGS = {gestureEnabled: false};

const ROUTES = [
  {name: 'Tabs', component: Tabs},
  {name: 'Board', component: BoardScreen, options: OWNS_DRAGS},
  {name: 'Capture', component: CaptureScreen, options: OWNS_DRAGS},
  {name: 'Duplicates', component: DuplicatesScreen},
  {name: 'Lightbox', component: LightboxScreen, options: OVER},
  {name: 'Editor', component: EditorScreen, options: OVER},
  {name: 'Session', component: SessionScreen, options: OVER},
  {name: 'Import', component: ImportMenu, options: OVER},
];

// Any screen over the tabs has the processor to itself.
const withIndexing = ({state, children}) => (
  <IndexHost paused={state.routes.length > 1}>{children}</IndexHost>
);

export default function Routes({initialState, onStateChange}) {
  return (
    <NavigationContainer
      initialState={initialState}
      onStateChange={onStateChange}
      theme={useTheme().navigation}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        layout={withIndexing}
        screenOptions={{headerShown: false}}>
        {ROUTES.map(({name, component, options}) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
