import {useEffect} from 'react';
import {useColorScheme, View} from 'react-native';
import {useSelector} from 'react-redux';

import {paintSystemChrome} from '../platform/system-chrome';
import {darkTheme, lightTheme} from '../ui/theme';
import ThemeScope from '../ui/ThemeScope';

const styles = {app: {flex: 1}};

export default function AppTheme({children}) {
  const chosen = useSelector(({settings}) => settings.theme);
  const system = useColorScheme();
  const theme =
    (chosen === 'system' ? system : chosen) === 'dark' ? darkTheme : lightTheme;
  useEffect(() => paintSystemChrome(theme), [theme]);
  return (
    <View style={[styles.app, {backgroundColor: theme.colors.ground}]}>
      <ThemeScope theme={theme}>{children}</ThemeScope>
    </View>
  );
}
