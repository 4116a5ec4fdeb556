import {useSyncExternalStore} from 'react';

import {getLinkStatus, subscribeToLinkStatus} from '../../intake';
import {placeOfLink} from '../../platform/link-uri';

const NONE = [];

const useStatus = (select) =>
  useSyncExternalStore(subscribeToLinkStatus, () => select(getLinkStatus()));

export const useAnyAwaitsAccess = () =>
  useStatus(({awaiting}) => awaiting.size > 0);

export const useAwaitsAccess = ({storage, uri}) =>
  useStatus(
    ({awaiting}) => storage === 'linked' && awaiting.has(placeOfLink(uri)),
  );

/** The files that a missing reference may be. */
export const useMatches = ({id}) =>
  useStatus(({matches}) => matches.get(id) ?? NONE);
