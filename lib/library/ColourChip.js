import {mdiClose, mdiPaletteOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {listColours} from '../db';
import {filterByColour} from '../state/library-view';
import {useQuery} from '../state/use-query';
import Chip from '../ui/Chip';
import ColourPicker from '../ui/colour/ColourPicker';
import Swatches from '../ui/colour/Swatches';
import IconButton from '../ui/IconButton';
import Section from '../ui/Section';

function ColoursHere({view, onPick}) {
  const {t} = useTranslation('library');
  const {data: colours = []} = useQuery(listColours, [view]);
  return (
    colours.length > 0 && (
      <Section title={t('colour.here')}>
        <Swatches colours={colours} onPick={onPick} />
      </Section>
    )
  );
}

export default function ColourChip({view}) {
  const {t} = useTranslation('library');
  const dispatch = useDispatch();
  const [picking, setPicking] = useState(false);
  const {colour} = view;
  return (
    <>
      <Chip
        icon={colour ? undefined : mdiPaletteOutline}
        swatch={colour}
        selected={Boolean(colour)}
        aria-label={colour ? t('colour.chosen', {colour}) : undefined}
        onPress={() => setPicking(true)}>
        {colour ?? t('colour.chip')}
      </Chip>
      {colour && (
        <IconButton
          icon={mdiClose}
          label={t('colour.clear')}
          onPress={() => dispatch(filterByColour(null))}
        />
      )}
      {picking && (
        <ColourPicker
          title={t('colour.title')}
          initial={colour}
          onPick={(hex) => dispatch(filterByColour(hex))}
          onClose={() => setPicking(false)}>
          {(pick) => <ColoursHere view={view} onPick={pick} />}
        </ColourPicker>
      )}
    </>
  );
}
