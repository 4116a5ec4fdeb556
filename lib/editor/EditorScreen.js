import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {getReference} from '../db';
import {useQuery} from '../state/use-query';
import DarkScope from '../ui/DarkScope';
import {useFocusTrap} from '../ui/overlays/use-focus-trap';
import Editor from './Editor';

/** The route. Its param is the `id` of an image. */
export default function EditorScreen({navigation, route}) {
  const {t} = useTranslation('editor');
  const trapFocus = useFocusTrap();
  const {data: reference, error} = useQuery(getReference, [route.params.id]);
  const gone = reference === null || Boolean(error && !reference);
  useEffect(() => {
    if (gone) navigation.goBack();
  }, [gone, navigation]);

  if (!reference) return null;
  return (
    <DarkScope
      ref={trapFocus}
      testID="editor"
      role="dialog"
      aria-modal
      aria-label={t('title')}>
      <Editor reference={reference} onClose={navigation.goBack} />
    </DarkScope>
  );
}
