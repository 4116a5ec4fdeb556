import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {revealReference} from '../state/library-view';
import DarkScope from '../ui/DarkScope';
import {useFocusTrap} from '../ui/overlays/use-focus-trap';
import Lightbox from './Lightbox';
import {useSequence} from './use-sequence';

const WHOLE_LIBRARY = {};

/** The route. Its params are the `id` to show and the `view` to page through. */
export default function LightboxScreen({navigation, route}) {
  const {id, view = WHOLE_LIBRARY} = route.params;
  const {t} = useTranslation('lightbox');
  const dispatch = useDispatch();
  const focused = useIsFocused();
  const trapFocus = useFocusTrap();
  const sequence = useSequence(id, view);
  const {reference, ended} = sequence;

  const closed = useRef(false);
  const shownId = reference?.id;
  const close = useCallback(() => {
    if (closed.current) return;
    closed.current = true;
    const {routes} = navigation.getState();
    const opener = routes[routes.findIndex(({key}) => key === route.key) - 1];
    if (opener.name === 'Tabs' && shownId) dispatch(revealReference(shownId));
    navigation.popTo(opener.name, undefined, {merge: true});
  }, [navigation, route.key, dispatch, shownId]);

  useEffect(() => {
    if (ended) close();
  }, [ended, close]);

  // Nothing covers the Library until there is a picture to show.
  if (!reference) return null;
  return (
    <DarkScope
      ref={focused ? trapFocus : undefined}
      testID="lightbox"
      role="dialog"
      aria-modal
      aria-label={t('title')}
      onAccessibilityEscape={close}>
      <Lightbox sequence={sequence} view={view} onClose={close} />
    </DarkScope>
  );
}
