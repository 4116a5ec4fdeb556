import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';

import {CONCEALMENT, onChange} from '../db';
import {onLeave} from '../platform/away';
import {coverInSwitcher} from '../platform/device-lock';
import {
  finishLocking,
  getLockState,
  lockNow,
  useLockState,
} from '../state/lock';
import {hideToast} from '../ui/overlays/toasts';
import {leaveConcealedScopes, routesToKeep} from './after-locking';
import CrashBoundary from './CrashBoundary';
import Problem from './Problem';
import Routes from './Routes';

function lockOnLeaving() {
  // Its Undo could bring back what has just been hidden.
  hideToast();
  if (getLockState() === 'unlocked') lockNow();
}

/**
 * The routes, which are unmounted while the app locks. So nothing that a screen
 * has read outlives the unlocked state, whichever screen it is.
 */
export default function LockGate() {
  const {t} = useTranslation('app');
  const store = useStore();
  const enabled = useSelector(({settings}) => settings.lockEnabled);
  const state = useLockState();
  const shown = useRef(undefined);
  const kept = useRef(undefined);
  const [error, setError] = useState(null);

  useEffect(() => {
    coverInSwitcher(enabled);
    return enabled ? onLeave(lockOnLeaving) : undefined;
  }, [enabled]);

  useEffect(() => {
    if (state !== 'locking' || error) return;
    hideToast();
    finishLocking(async () => {
      await leaveConcealedScopes(store);
      kept.current = await routesToKeep(shown.current);
      shown.current = kept.current;
    }).catch(setError);
  }, [state, error, store]);

  // The open folder may be locked, or the open tag's last reference hidden.
  useEffect(() => {
    if (state !== 'locked') return undefined;
    return onChange([CONCEALMENT], () => {
      leaveConcealedScopes(store).catch(lockNow);
    });
  }, [state, store]);

  if (error) {
    return (
      <Problem
        title={t('cannotOpen.title')}
        hint={t('cannotOpen.other', {cause: error.message})}
        onRetry={() => setError(null)}
      />
    );
  }
  if (state === 'locking') return null;
  return (
    <CrashBoundary>
      <Routes
        initialState={kept.current}
        onStateChange={(routes) => {
          shown.current = routes;
        }}
      />
    </CrashBoundary>
  );
}
