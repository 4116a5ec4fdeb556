import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Text} from 'react-native-paper';
import {useSelector} from 'react-redux';

import Slider from '../../ui/fields/Slider';
import {MONOSPACE, RADIUS, TARGET} from '../../ui/theme';
import CommandButton from '../CommandButton';
import {changePen, PEN_WIDTHS, selectPen} from '../pen';
import Card from './Card';
import {inkOn} from './tint';

const styles = {
  card: {maxWidth: '100%'},
  colour: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS,
  },
  pressed: {opacity: 0.8},
  text: {fontFamily: MONOSPACE},
  slider: {width: 112, flexShrink: 1, marginLeft: 6},
  width: {minWidth: 28, paddingRight: 6, textAlign: 'center'},
};

/** The eraser, and the colour and width of whatever is drawn next. */
export default function PenBar({stage}) {
  const {t} = useTranslation('board');
  const {colour, width} = useSelector(selectPen);
  const change = (changes) => stage.dispatch(changePen(changes));
  const onPick = (picked) => change({colour: picked});
  return (
    <Card style={styles.card}>
      <CommandButton name="eraser" stage={stage} />
      <Pressable
        role="button"
        aria-label={t('pen.colour', {colour})}
        style={({pressed}) => [
          styles.colour,
          {backgroundColor: colour},
          pressed && styles.pressed,
        ]}
        onPress={() =>
          stage.update({sheet: {name: 'colour', initial: colour, onPick}})
        }>
        <Text
          variant="bodyMedium"
          style={[styles.text, {color: inkOn(colour)}]}>
          {colour}
        </Text>
      </Pressable>
      <Slider
        label={t('pen.width')}
        min={PEN_WIDTHS.min}
        max={PEN_WIDTHS.max}
        value={width}
        style={styles.slider}
        onChange={(next) => change({width: next})}
      />
      <Text variant="bodyMedium" style={[styles.text, styles.width]}>
        {width}
      </Text>
    </Card>
  );
}
