import {mdiFullscreenExit} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import IconButton from '../../ui/IconButton';
import {useLightbox} from '../context';

const MARGIN = 6;
const styles = {corner: {position: 'absolute'}};

/** The way back for those who cannot tap. It is unseen until it has the focus. */
export default function ShowControls() {
  const {t} = useTranslation('lightbox');
  const {colors} = useTheme();
  const {top, left} = useSafeAreaInsets();
  const {run} = useLightbox();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.corner, {top: top + MARGIN, left: left + MARGIN}]}>
      <IconButton
        icon={mdiFullscreenExit}
        label={t('showControls')}
        color={focused ? colors.text : 'transparent'}
        style={focused && {backgroundColor: colors.panel}}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onPress={() => run('toggleControls')}
      />
    </View>
  );
}
