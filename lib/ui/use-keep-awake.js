import {useEffect} from 'react';

import {shareHold} from '../basics/shared-hold';
import {keepAwake} from '../platform/keep-awake';

// The system has one switch, and several screens can want it on.
const holdAwake = shareHold(keepAwake);

export function useKeepAwake() {
  useEffect(() => holdAwake(), []);
}
