import {mdiPause, mdiPlay} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import IconButton from '../../../ui/IconButton';
import {useViewerCommands} from '../../context';
import {ViewerBar} from '../../slots';

const styles = {bar: {alignItems: 'center'}};

export default function AnimationBar({paused, onToggle}) {
  const {t} = useTranslation('lightbox');
  useViewerCommands({play: onToggle});
  return (
    <ViewerBar>
      <View style={styles.bar}>
        <IconButton
          icon={paused ? mdiPlay : mdiPause}
          label={t(paused ? 'image.play' : 'image.pause')}
          onPress={onToggle}
        />
      </View>
    </ViewerBar>
  );
}
