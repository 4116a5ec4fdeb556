import {mdiChevronDown, mdiChevronUp} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import PromptDialog from '../../../ui/overlays/PromptDialog';
import {TARGET} from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';
import SaveStillButton from '../SaveStillButton';
import StepButton from '../StepButton';

const styles = {
  bar: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  paging: {flexDirection: 'row', alignItems: 'center', flexShrink: 1},
  position: {
    flexShrink: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: 8,
  },
  digits: {fontVariant: ['tabular-nums'], textAlign: 'center'},
};

/** Its arrows point up and down, since left and right go to other references. */
export default function PdfBar({stills, number, capture, onStep, onGoTo}) {
  const {t} = useTranslation('lightbox', {keyPrefix: 'pdf'});
  const [asking, setAsking] = useState(false);
  const {last} = stills;
  const position = t('position', {number, last});
  const goTo = (text) => {
    const wanted = Number(text);
    if (!Number.isInteger(wanted) || wanted < 1 || wanted > last)
      throw new RangeError(t('goTo.outside', {last}));
    onGoTo(wanted);
  };
  return (
    <View role="group" aria-label={t('bar')} style={styles.bar}>
      <View style={styles.paging}>
        <StepButton
          icon={mdiChevronUp}
          label={t('back')}
          disabled={number === 1}
          onStep={() => onStep(-1)}
        />
        <Touchable
          aria-label={t('goTo.button', {position})}
          style={styles.position}
          onPress={() => setAsking(true)}>
          <Text aria-live="polite" variant="labelLarge" style={styles.digits}>
            {position}
          </Text>
        </Touchable>
        <StepButton
          icon={mdiChevronDown}
          label={t('forward')}
          disabled={number === last}
          onStep={() => onStep(1)}
        />
      </View>
      <SaveStillButton stills={stills} number={number} capture={capture} />
      {asking && (
        <PromptDialog
          title={t('goTo.title')}
          label={t('goTo.field')}
          action={t('goTo.action')}
          initial={String(number)}
          inputMode="numeric"
          explain={({message}) => message}
          onSubmit={goTo}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}
