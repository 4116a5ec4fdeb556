import {useSyncExternalStore} from 'react';
import {useSelector} from 'react-redux';

import {createObservable} from '../basics/observable';
import {countUnreadFiles} from '../db';
import {isPowered, onPowerChange} from '../platform/power';
import {onResume} from '../platform/resume';
import {useQuery} from './use-query';

const powered = createObservable(true);
let watching = false;

async function readPower() {
  powered.set(await isPowered().catch(powered.get));
}

function subscribeToPower(listener) {
  if (!watching) {
    watching = true;
    onPowerChange(readPower);
    // A suspended app hears of no change.
    onResume(readPower);
    readPower();
  }
  return powered.subscribe(listener);
}

/** Whether indexing is held until power is connected. */
export function useAwaitsCharger() {
  const onlyCharging = useSelector(({settings}) => settings.indexOnlyCharging);
  return !useSyncExternalStore(subscribeToPower, powered.get) && onlyCharging;
}

/** `{waiting, failed}` once they are counted, up to `limit` files in all. */
export const useUnreadFiles = ({limit = -1, paused} = {}) =>
  useQuery(countUnreadFiles, [limit], {topics: ['library', 'index'], paused})
    .data;
