import {useTranslation} from 'react-i18next';

import Button from '../../ui/Button';
import Swatches from '../../ui/colour/Swatches';
import {NOTE_PAPERS} from '../../ui/theme';
import Card from '../controls/Card';
import {changeNote} from './typing';

const styles = {
  bar: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    flexWrap: 'wrap',
    gap: 8,
    padding: 4,
  },
};

/** The paper's colour and Done, while a note is typed. */
export default function NoteBar({stage}) {
  const {t} = useTranslation('board');
  return (
    <Card style={styles.bar}>
      <Swatches
        colours={NOTE_PAPERS}
        onPick={(paper) => changeNote(stage, {colors: [paper]})}
      />
      <Button primary onPress={() => stage.update({typing: null})}>
        {t('ui:done')}
      </Button>
    </Card>
  );
}
