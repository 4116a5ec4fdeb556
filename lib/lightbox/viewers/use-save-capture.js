import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getReferences, updateReferences} from '../../db';
import {importWritten} from '../../intake';
import {showToast} from '../../ui/overlays/toasts';
import {useLightbox} from '../context';

/** "walk.mp4" and "frame 10" give "walk frame 10". */
export const captureName = ({fileName}, label) =>
  `${fileName.replace(/(.)\.[^.\s]+$/, '$1')} ${label}`;

/**
 * Saves a frame, page or view as a new reference beside the one on show.
 * `save` takes its `name` without an extension, its `sourceFrame`, the toast's
 * `message`, and `write(path)`, which puts the picture at a library path.
 */
export function useSaveCapture() {
  const {t} = useTranslation('lightbox');
  const {reference, show} = useLightbox();
  const [saving, setSaving] = useState(false);

  async function save({name, sourceFrame, message, write}) {
    const {id: parentId, folderId, hidden} = reference;
    setSaving(true);
    try {
      const id = await importWritten(
        {name, write},
        {folderId, parentId, sourceFrame},
      );
      if (hidden) await updateReferences([id], {hidden});
      const [saved] = await getReferences([id]);
      showToast(message, {
        label: t('capture.show'),
        onPress: () => show(saved),
      });
    } catch ({code}) {
      showToast(t(code === 'storage-full' ? 'capture.full' : 'capture.failed'));
    } finally {
      setSaving(false);
    }
  }

  return {save, saving};
}
