import {useEffect} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {setAppTheme, useSystemScheme} from '../ui/system-look';
import {darkTheme, lightTheme} from '../ui/theme';
import ThemeScope from '../ui/ThemeScope';

const styles = {app: {flex: 1}};

export default function AppTheme({children}) {
  const chosen = useSelector(({settings}) => settings.theme);
  const system = useSystemScheme();
  const theme =
    (chosen === 'system' ? system : chosen) === 'dark' ? darkTheme : lightTheme;
  useEffect(() => setAppTheme(theme), [theme]);
  return (
    <View style={[styles.app, {backgroundColor: theme.colors.ground}]}>
      <ThemeScope theme={theme}>{children}</ThemeScope>
    </View>
  );
}
