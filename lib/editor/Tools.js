import {
  mdiFlipHorizontal,
  mdiFlipVertical,
  mdiRotateLeft,
  mdiRotateRight,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {rotated} from '../picture';
import SliderField from '../ui/fields/SliderField';
import IconButton from '../ui/IconButton';

const TURNS = [
  {name: 'rotateLeft', icon: mdiRotateLeft, apply: (old) => rotated(old, -90)},
  {name: 'rotateRight', icon: mdiRotateRight, apply: (old) => rotated(old, 90)},
  {
    name: 'flipH',
    icon: mdiFlipHorizontal,
    apply: (old) => ({...old, flipH: !old.flipH}),
  },
  {
    name: 'flipV',
    icon: mdiFlipVertical,
    apply: (old) => ({...old, flipV: !old.flipV}),
  },
];
const ADJUSTMENTS = ['brightness', 'contrast', 'saturation'];
const MAX_BLOCK = 64;

const styles = {turns: {flexDirection: 'row', justifyContent: 'space-around'}};

/** `onChange` is given a function from the old recipe to the new. */
export default function Tools({recipe, onChange}) {
  const {t} = useTranslation('editor');
  const set = (name, value) => onChange((old) => ({...old, [name]: value}));
  const {pixelate} = recipe;
  return (
    <View>
      <View style={styles.turns}>
        {TURNS.map(({name, icon, apply}) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(name)}
            onPress={() => onChange(apply)}
          />
        ))}
      </View>
      {ADJUSTMENTS.map((name) => (
        <SliderField
          key={name}
          label={t(name)}
          min={-100}
          max={100}
          origin={0}
          value={recipe[name]}
          valueText={`${recipe[name] > 0 ? '+' : ''}${recipe[name]}`}
          onChange={(value) => set(name, value)}
        />
      ))}
      {/* A block of one pixel is the picture itself. */}
      <SliderField
        label={t('pixelate')}
        min={1}
        max={MAX_BLOCK}
        value={pixelate || 1}
        valueText={pixelate ? t('blockSize', {count: pixelate}) : t('off')}
        onChange={(value) => set('pixelate', value > 1 ? value : 0)}
      />
    </View>
  );
}
