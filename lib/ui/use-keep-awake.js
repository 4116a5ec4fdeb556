import {useEffect} from 'react';

import {keepAwake} from '../platform/keep-awake';

// The system has one switch, and several screens can want it on.
let users = 0;
let letSleep;

export function useKeepAwake() {
  useEffect(() => {
    users += 1;
    if (users === 1) letSleep = keepAwake();
    return () => {
      users -= 1;
      if (users === 0) letSleep();
    };
  }, []);
}
