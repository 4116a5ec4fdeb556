import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {createTurns} from '../basics/turns';
import {showToast} from '../ui/overlays/toasts';
import {collectImage} from './collect-image';

// More than a thumb can tap while they load, so a page that floods gains nothing.
const MAX_WAITING = 8;

/** What has been collected in this visit. `collect` takes each image once. */
export function useCollection(folderId) {
  const {t} = useTranslation('capture');
  const [ids, setIds] = useState([]);
  const [waiting, setWaiting] = useState(0);
  const {current: queue} = useRef({
    inTurn: createTurns(),
    length: 0,
    taken: new Set(),
  });
  const count = (change) => {
    queue.length += change;
    setWaiting(queue.length);
  };

  const collect = (urls, pageUrl) => {
    if (
      urls.length === 0 ||
      queue.taken.has(urls[0]) ||
      queue.length >= MAX_WAITING
    )
      return;
    queue.taken.add(urls[0]);
    count(1);
    queue.inTurn(async () => {
      const {id, failure} = await collectImage(urls, {pageUrl, folderId});
      count(-1);
      if (id) setIds((others) => [id, ...others]);
      else {
        queue.taken.delete(urls[0]);
        showToast(t([`failure.${failure}`, 'failure.unreadable']));
      }
    });
  };
  return {ids, waiting, collect};
}
