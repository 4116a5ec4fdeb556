import {
  mdiPause,
  mdiPlay,
  mdiRepeat,
  mdiStepBackward,
  mdiStepForward,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import Slider from '../../../ui/fields/Slider';
import IconButton from '../../../ui/IconButton';
import SaveStillButton from '../SaveStillButton';
import StepButton from '../StepButton';
import {clockTime} from './clock-time';

const styles = {
  bar: {width: '100%', maxWidth: 760, alignSelf: 'center'},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  readout: {paddingHorizontal: 10, paddingTop: 6, marginBottom: -6},
  digits: {fontVariant: ['tabular-nums']},
  scrubber: {marginHorizontal: 2},
  transport: {flexDirection: 'row', gap: 2},
};

export default function VideoBar({stills, playback, capture}) {
  const {t} = useTranslation('lightbox', {keyPrefix: 'video'});
  const {colors} = useTheme();
  const {number, playing} = playback;
  const {times, end, last} = stills;
  const time = clockTime(times[number] - times[0]);
  return (
    <View role="group" aria-label={t('bar')} style={styles.bar}>
      <View style={[styles.row, styles.readout]}>
        <Text variant="labelMedium" style={styles.digits}>
          {t('frame', {number})}
        </Text>
        <Text
          variant="labelMedium"
          style={[styles.digits, {color: colors.secondaryText}]}>
          {t('time', {time, length: clockTime(end - times[0])})}
        </Text>
      </View>
      <Slider
        label={t('scrubber')}
        value={number}
        valueText={t('position', {number, time})}
        max={last}
        style={styles.scrubber}
        onChange={playback.goTo}
      />
      <View style={styles.row}>
        <View style={styles.transport}>
          <IconButton
            icon={playing ? mdiPause : mdiPlay}
            label={t(playing ? 'pause' : 'play')}
            disabled={!playback.playable}
            onPress={playback.toggle}
          />
          <StepButton
            icon={mdiStepBackward}
            label={t('back')}
            disabled={number === 0}
            onStep={() => playback.step(-1)}
          />
          <StepButton
            icon={mdiStepForward}
            label={t('forward')}
            disabled={number === last}
            onStep={() => playback.step(1)}
          />
          <IconButton
            icon={mdiRepeat}
            label={t('loop')}
            active={playback.loop}
            onPress={playback.toggleLoop}
          />
        </View>
        <SaveStillButton
          stills={stills}
          number={number}
          capture={capture}
          onPress={playback.pause}
        />
      </View>
    </View>
  );
}
