import {mdiDotsHorizontal} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Menu from '../../ui/overlays/Menu';
import CommandButton from '../CommandButton';
import Card from './Card';
import CommandRows from './CommandRows';

const BUTTONS = [
  'play',
  'open',
  'edit',
  'takePalette',
  'recolour',
  'group',
  'ungroup',
  'pack',
  'duplicate',
  'remove',
];
const ROWS = [
  'selectNext',
  'selectPrevious',
  'toFront',
  'forward',
  'backward',
  'toBack',
];
const NUDGES = ['left', 'up', 'down', 'right'];
const styles = {
  bar: {maxWidth: '100%', flexWrap: 'wrap'},
  nudges: {flexDirection: 'row', justifyContent: 'space-around'},
};

/** What can be done to the selection. */
export default function SelectionBar({stage}) {
  const {t} = useTranslation('board');
  return (
    <Card style={styles.bar}>
      {BUTTONS.map((name) => (
        <CommandButton key={name} optional name={name} stage={stage} />
      ))}
      <Menu icon={mdiDotsHorizontal} label={t('arrange')}>
        {(close) => (
          <>
            <CommandRows names={ROWS} stage={stage} onChosen={close} />
            <View style={styles.nudges}>
              {NUDGES.map((name) => (
                <CommandButton key={name} optional name={name} stage={stage} />
              ))}
            </View>
          </>
        )}
      </Menu>
    </Card>
  );
}
