import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';

import {addTag} from '../db';
import Button from '../ui/Button';
import {saving} from '../ui/failures';
import TagField from '../ui/filing/TagField';
import Heading from '../ui/Heading';
import Sheet from '../ui/overlays/Sheet';
import FolderOffer from './FolderOffer';
import {cancelImport, dismissImport} from './import-session';
import Progress from './Progress';
import SkippedFiles from './SkippedFiles';

// Few while it runs, so that the sheet leaves room for the grid.
const SKIPPED_WHILE_RUNNING = 2;
const SKIPPED_AT_END = 20;

function titleOf(t, {running, cancelled, added}) {
  if (running) return t(cancelled ? 'cancelling' : 'importing');
  return added.length > 0
    ? t('imported', {amount: added.length})
    : t('nothingImported');
}

/** The progress of an import, then its result. The screen behind stays in use. */
export default function ImportSheet({progress}) {
  const {t} = useTranslation('import');
  const {running, cancelled, done, total, added, skipped} = progress;
  const typedTag = useRef('');

  // Back and Esc do nothing while it runs: a slip must not cancel an import.
  const finish = async () => {
    if (running) return;
    const tag = added.length > 0 && typedTag.current;
    if (!tag || (await saving(addTag(added, tag)))) dismissImport();
  };

  // Separate keys, so that a press begun on Cancel does not end on Done.
  const action = running ? (
    <Button key="cancel" disabled={cancelled} onPress={cancelImport}>
      {t('ui:cancel')}
    </Button>
  ) : (
    <Button key="done" primary onPress={finish}>
      {t('ui:done')}
    </Button>
  );
  const stoppedEarly = cancelled && done < total;
  return (
    <Sheet
      modal={false}
      title={titleOf(t, progress)}
      actions={action}
      onClose={finish}>
      {running && <Progress />}
      {!running && (stoppedEarly || total === 0) && (
        <Text variant="bodyMedium">
          {t(stoppedEarly ? 'cancelled' : 'noFiles')}
        </Text>
      )}
      {skipped.length > 0 && (
        <SkippedFiles
          skipped={skipped}
          first={running ? SKIPPED_WHILE_RUNNING : SKIPPED_AT_END}
        />
      )}
      {!running && added.length > 0 && (
        <>
          <FolderOffer ids={added} />
          <Heading>{t('tagOffer')}</Heading>
          <TagField
            ids={added}
            onDraft={(name) => {
              typedTag.current = name;
            }}
          />
        </>
      )}
    </Sheet>
  );
}
