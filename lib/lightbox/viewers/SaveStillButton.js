import {mdiImagePlusOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import Button from '../../ui/Button';
import {useLightbox} from '../context';
import {captureName} from './use-save-capture';

const styles = {button: {paddingHorizontal: 10}};

/**
 * "Save frame" or "Save page". `capture` is the viewer's `useSaveCapture()`,
 * which outlives the bar when the controls are hidden.
 */
export default function SaveStillButton({stills, number, capture, onPress}) {
  const {reference} = useLightbox();
  const {t} = useTranslation('lightbox', {keyPrefix: reference.kind});
  const save = () => {
    onPress?.();
    capture.save({
      name: captureName(reference, t('savedName', {number})),
      sourceFrame: number,
      message: t('saved', {number}),
      write: (path) => stills.save(number, path),
    });
  };
  return (
    <Button
      icon={mdiImagePlusOutline}
      disabled={capture.saving || !stills.drawable}
      style={styles.button}
      onPress={save}>
      {t('save')}
    </Button>
  );
}
