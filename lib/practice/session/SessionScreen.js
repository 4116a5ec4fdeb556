import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SafeAreaView} from 'react-native-safe-area-context';

import {listDrawableIds} from '../../db';
import DarkScope from '../../ui/DarkScope';
import {useFocusTrap} from '../../ui/overlays/use-focus-trap';
import Session from './Session';

const styles = {screen: {flex: 1}};

/** The route. Its one param is the `setup`. */
export default function SessionScreen({navigation, route}) {
  const {setup} = route.params;
  const {t} = useTranslation('practice');
  const trapFocus = useFocusTrap();
  // Read once: an import that finishes meanwhile must not deal the poses anew.
  const [ids, setIds] = useState(null);
  useEffect(() => {
    listDrawableIds(setup.sourceScope).then(setIds, () => setIds([]));
  }, [setup]);
  return (
    <DarkScope
      ref={trapFocus}
      testID="session"
      role="dialog"
      aria-modal
      aria-label={t('session.title')}>
      <SafeAreaView style={styles.screen}>
        {ids && (
          <Session
            setup={setup}
            ids={ids}
            onClose={() => navigation.goBack()}
          />
        )}
      </SafeAreaView>
    </DarkScope>
  );
}
