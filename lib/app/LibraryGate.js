import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {LibraryError} from '../db';
import {RestoreButton} from '../settings';
import {ReopenLibrary} from '../state/reopen-library';
import Spinner from '../ui/Spinner';
import Problem from './Problem';
import {startLibrary} from './start-library';

const styles = {spinner: {flex: 1}};

function CannotOpen({error, onRetry}) {
  const {t} = useTranslation('app');
  const reason = error instanceof LibraryError ? error.code : 'other';
  return (
    <Problem
      title={t('cannotOpen.title')}
      hint={t(`cannotOpen.${reason}`, {cause: error.message})}
      onRetry={onRetry}>
      {reason === 'damaged-library' && <RestoreButton damaged />}
    </Problem>
  );
}

/** Shows its children once the library is open, or why it will not open. */
export default function LibraryGate({children}) {
  const [{ready, error}, setOutcome] = useState({});
  const start = useCallback(async () => {
    setOutcome({});
    const outcome = await startLibrary().then(
      () => ({ready: true}),
      (failure) => ({error: failure}),
    );
    setOutcome(outcome);
    return Boolean(outcome.ready);
  }, []);
  useEffect(() => {
    start();
  }, [start]);

  if (!ready && !error) return <Spinner style={styles.spinner} />;
  return (
    <ReopenLibrary value={start}>
      {ready ? children : <CannotOpen error={error} onRetry={start} />}
    </ReopenLibrary>
  );
}
