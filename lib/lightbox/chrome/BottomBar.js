import {mdiChevronLeft, mdiChevronRight} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import IconButton from '../../ui/IconButton';
import {useLightbox} from '../context';
import {useSlot} from '../slots';
import Actions from './Actions';
import Scrim from './Scrim';

const styles = {
  bar: {padding: 4, gap: 2},
  paging: {flexDirection: 'row', alignItems: 'center', gap: 4},
  strip: {flex: 1},
};

/** Above a sheet it is `compact`, and leaves the room to the picture. */
export default function BottomBar({
  sequence,
  panels,
  openPanel,
  compact,
  insets,
}) {
  const {t} = useTranslation('lightbox');
  const {run} = useLightbox();
  const viewerBar = useSlot('bar');
  return (
    <Scrim edge="bottom" style={insets}>
      <View style={styles.bar}>
        {viewerBar}
        <View style={styles.paging}>
          <IconButton
            icon={mdiChevronLeft}
            label={t('commands.previous')}
            disabled={!sequence.hasPrevious}
            onPress={() => run('previous')}
          />
          <View style={styles.strip} />
          <IconButton
            icon={mdiChevronRight}
            label={t('commands.next')}
            disabled={!sequence.hasNext}
            onPress={() => run('next')}
          />
        </View>
        {!compact && <Actions panels={panels} openPanel={openPanel} />}
      </View>
    </Scrim>
  );
}
