import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {LibraryError} from '../db';
import Spinner from '../ui/Spinner';
import Problem from './Problem';
import {startLibrary} from './start-library';

const styles = {spinner: {flex: 1}};

/** Shows its children once the library is open, or why it will not open. */
export default function LibraryGate({children}) {
  const {t} = useTranslation('app');
  const [{ready, error}, setOutcome] = useState({});
  const start = useCallback(() => {
    setOutcome({});
    startLibrary().then(
      () => setOutcome({ready: true}),
      (failure) => setOutcome({error: failure}),
    );
  }, []);
  useEffect(start, [start]);

  if (ready) return children;
  if (!error) return <Spinner style={styles.spinner} />;
  const reason = error instanceof LibraryError ? error.code : 'other';
  return (
    <Problem
      title={t('cannotOpen.title')}
      hint={t(`cannotOpen.${reason}`, {cause: error.message})}
      onRetry={start}
    />
  );
}
