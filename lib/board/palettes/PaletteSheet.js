import {mdiClose, mdiPlus} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';
import {useSelector} from 'react-redux';

import Button from '../../ui/Button';
import Chip from '../../ui/Chip';
import ColourPicker from '../../ui/colour/ColourPicker';
import Swatches from '../../ui/colour/Swatches';
import Sheet from '../../ui/overlays/Sheet';
import Section from '../../ui/Section';
import {replaceItems} from '../changes';
import {placePalette} from '../place';

const styles = {colours: {flexDirection: 'row', flexWrap: 'wrap', gap: 8}};

/** Picks the colours of a new palette, perhaps dropped at `point`, or of the palette `item`. */
export default function PaletteSheet({stage, item, point, onClose}) {
  const {t} = useTranslation('board');
  const [colors, setColors] = useState(item?.colors ?? []);
  const [picking, setPicking] = useState(false);
  const recent = useSelector(({recentColours}) => recentColours.colours);
  const add = (colour) => setColors([...new Set([...colors, colour])]);

  if (picking) {
    return (
      <ColourPicker
        title={t('palette.add')}
        initial={colors.at(-1)}
        onPick={add}
        onClose={() => setPicking(false)}
      />
    );
  }
  const save = () => {
    onClose();
    if (!item) placePalette(stage, colors, {point});
    else if (colors !== item.colors) replaceItems(stage, [{...item, colors}]);
  };
  const actions = (
    <>
      <Button onPress={onClose}>{t('ui:cancel')}</Button>
      <Button primary disabled={colors.length === 0} onPress={save}>
        {t('ui:done')}
      </Button>
    </>
  );
  return (
    <Sheet title={t('commands.palette')} actions={actions} onClose={onClose}>
      {colors.length === 0 && (
        <Text variant="bodyMedium">{t('palette.empty')}</Text>
      )}
      <View style={styles.colours}>
        {colors.map((colour) => (
          <Chip
            key={colour}
            aria-label={t('palette.remove', {colour})}
            swatch={colour}
            trailingIcon={mdiClose}
            onPress={() =>
              setColors(colors.filter((other) => other !== colour))
            }>
            {colour}
          </Chip>
        ))}
        <Chip icon={mdiPlus} onPress={() => setPicking(true)}>
          {t('palette.add')}
        </Chip>
      </View>
      <Section title={t('ui:colour.recent')}>
        <Swatches colours={recent} onPick={add} />
      </Section>
    </Sheet>
  );
}
