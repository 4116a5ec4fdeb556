// One toast at a time, shown by the host that was mounted last. So a toast that
// the app raises while a dark scope is open is dark too.
import {useEffect, useId, useSyncExternalStore} from 'react';

import {createObservable} from '../../basics/observable';

const {get, set, subscribe} = createObservable({
  toast: null,
  hosts: [],
  raise: 0,
});

const update = (changes) => set({...get(), ...changes});

/** `action`, such as Undo, is `{label, onPress}`. */
export const showToast = (message, action) =>
  update({toast: {message, action}});

export const hideToast = () => update({toast: null});

/** Toasts keep clear of the lowest `raise` dp, where a bar must stay in reach. */
export const raiseToasts = (raise) => update({raise});

export const useToastRaise = () =>
  useSyncExternalStore(subscribe, () => get().raise);

/** Makes the caller a host. Returns the toast when it is this host's to show. */
export function useHostedToast() {
  const id = useId();
  useEffect(() => {
    update({hosts: [...get().hosts, id]});
    return () => update({hosts: get().hosts.filter((host) => host !== id)});
  }, [id]);
  return useSyncExternalStore(subscribe, () =>
    get().hosts.at(-1) === id ? get().toast : null,
  );
}
