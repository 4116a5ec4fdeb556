import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';
import tinycolor from 'tinycolor2';

import {rememberColour} from '../../state/recent-colours';
import Button from '../Button';
import SliderField from '../fields/SliderField';
import TextField from '../fields/TextField';
import Sheet from '../overlays/Sheet';
import Section from '../Section';
import {RADIUS, TARGET} from '../theme';
import GradientTrack from './GradientTrack';
import Swatches from './Swatches';

// `stops` are the places along a slider where its gradient turns.
const CHANNELS = [
  {
    key: 'h',
    max: 360,
    scale: 1,
    unit: '°',
    stops: [0, 60, 120, 180, 240, 300, 360],
  },
  {key: 's', max: 100, scale: 100, unit: '%', stops: [0, 1]},
  {key: 'l', max: 100, scale: 100, unit: '%', stops: [0, 0.5, 1]},
];

const styles = {
  entry: {flexDirection: 'row', gap: 8},
  field: {flex: 1},
  preview: {
    width: 76,
    height: TARGET + 2,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
};

const hexOf = (colour) => tinycolor(colour).toHexString();
// Hue is kept beside the text, since a grey's hex has none to give back.
const fromText = (text) => ({text, hsl: tinycolor(text).toHsl()});

/** A sheet that picks a colour. `children(pick)` go above its sliders. */
export default function ColourPicker({
  title,
  initial,
  onPick,
  onClose,
  children,
}) {
  const {t} = useTranslation('ui');
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const recent = useSelector(({recentColours}) => recentColours.colours);
  const [{text, hsl}, setDraft] = useState(() =>
    fromText(initial ?? recent[0]),
  );
  const [refused, setRefused] = useState(false);

  const pick = (hex) => {
    dispatch(rememberColour(hex));
    onPick(hex);
    onClose();
  };
  const confirm = () =>
    tinycolor(text).isValid() ? pick(hexOf(text)) : setRefused(true);
  const change = (draft) => {
    setDraft(draft);
    setRefused(false);
  };
  const actions = (
    <>
      <Button onPress={onClose}>{t('cancel')}</Button>
      <Button primary onPress={confirm}>
        {t('done')}
      </Button>
    </>
  );
  return (
    <Sheet title={title} actions={actions} onClose={onClose}>
      {children?.(pick)}
      <View style={styles.entry}>
        <View
          testID="swatch"
          style={[
            styles.preview,
            {backgroundColor: hexOf(hsl), borderColor: colors.divider},
          ]}
        />
        <TextField
          label={t('colour.field')}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.field}
          value={text}
          error={refused && t('colour.invalid')}
          onChangeText={(typed) =>
            change(
              tinycolor(typed).isValid() ? fromText(typed) : {text: typed, hsl},
            )
          }
          onSubmitEditing={confirm}
        />
      </View>
      <View>
        {CHANNELS.map(({key, max, scale, unit, stops}) => (
          <SliderField
            key={key}
            label={t(`colour.${key}`)}
            max={max}
            value={Math.round(hsl[key] * scale)}
            valueText={`${Math.round(hsl[key] * scale)}${unit}`}
            track={
              <GradientTrack
                colours={stops.map((stop) => hexOf({...hsl, [key]: stop}))}
              />
            }
            onChange={(value) => {
              const next = {...hsl, [key]: value / scale};
              change({hsl: next, text: hexOf(next)});
            }}
          />
        ))}
      </View>
      <Section title={t('colour.recent')}>
        <Swatches colours={recent} onPick={pick} />
      </Section>
    </Sheet>
  );
}
