import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {watchInbox, watchLinks} from '../intake';
import {listenForFiles} from '../platform/incoming';
import {incomingClaimant} from '../state/incoming-claim';
import {selectOpenFolderId} from '../state/library-view';
import {showToast} from '../ui/overlays/toasts';
import DropHighlight from './DropHighlight';
import {
  dismissImport,
  getImport,
  startImport,
  subscribeToImport,
} from './import-session';
import ImportSheet from './ImportSheet';

// An import outlasts this host, which is mounted anew when the app locks.
const sharesInWork = new Set();

/**
 * Takes dropped and pasted files, watches linked ones, and shows the progress of
 * any import. Mount it once, beside the tabs: the sheet steps aside while a route covers them.
 */
export default function ImportHost() {
  const {t} = useTranslation('import');
  const focused = useIsFocused();
  const navigation = useNavigation();
  const folderId = useSelector(selectOpenFolderId);
  const progress = useSyncExternalStore(subscribeToImport, getImport);
  const [hovering, setHovering] = useState(false);

  useEffect(watchLinks, []);

  const latest = useRef(null);
  useEffect(() => {
    latest.current = (sources) => {
      const finished = startImport(sources, folderId);
      if (!navigation.isFocused()) showToast(t('started'));
      return finished;
    };
  });
  useEffect(() => {
    function onFiles(sources, point) {
      const finished = latest.current(sources);
      const claimant = incomingClaimant();
      if (!claimant) return;
      claimant(finished, point);
      // The claimant shows what came in, so the sheet is kept only for what did not.
      finished.then(() => getImport()?.skippedCount === 0 && dismissImport());
    }
    return listenForFiles({onFiles, onHover: setHovering});
  }, []);
  useEffect(
    () =>
      watchInbox(
        (sources) => latest.current(sources),
        t('share.unnamed'),
        sharesInWork,
      ),
    [t],
  );

  return (
    <>
      {progress && focused && <ImportSheet progress={progress} />}
      {hovering && <DropHighlight />}
    </>
  );
}
