import {useTranslation} from 'react-i18next';

import {ImageDecoder} from '../../../media';
import {captureName, useSaveCapture} from '../use-save-capture';

/** The engine draws the page's view again, at a size that no screen limits. */
export function useSaveView(reference, page) {
  const {t} = useTranslation('lightbox');
  const {save, saving} = useSaveCapture();
  const {uri, sideFiles} = reference;
  const saveView = () =>
    save({
      name: captureName(reference, t('model3d.savedName')),
      message: t('model3d.saved'),
      async write(path) {
        const view = await page.ask('getView');
        await ImageDecoder.preview(uri, path, {sideFiles, view, urgent: true});
      },
    });
  return {saveView, saving};
}
