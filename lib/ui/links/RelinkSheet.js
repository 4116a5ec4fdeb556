import {
  mdiFileOutline,
  mdiFileSearchOutline,
  mdiFolderSearchOutline,
} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {getReference} from '../../db';
import {pickFileFor, relinkTo, searchFolderForLinks} from '../../intake';
import Button from '../Button';
import ConfirmDialog from '../overlays/ConfirmDialog';
import Sheet from '../overlays/Sheet';
import {showToast} from '../overlays/toasts';
import Row from '../Row';
import Spinner from '../Spinner';
import {useMatches} from './use-link-status';

const styles = {rows: {marginHorizontal: -12}};

/** The ways to find a missing reference's file. */
export default function RelinkSheet({reference, onClose}) {
  const {t} = useTranslation('ui');
  const {colors} = useTheme();
  const matches = useMatches(reference);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState(null);
  const [different, setDifferent] = useState(null);

  // `work` resolves to whether it tried anything.
  async function attempt(work) {
    setBusy(true);
    setProblem(null);
    try {
      if (await work()) {
        const now = await getReference(reference.id);
        if (now?.missing) setProblem('notThere');
        else if (now) showToast(t('links.relinked', {name: now.fileName}));
      }
    } catch (error) {
      setProblem(error.name === 'MediaError' ? 'unreadable' : 'failed');
    }
    setBusy(false);
  }

  const take = (file) => relinkTo(reference, file).then(() => true);
  async function chooseFile() {
    const choice = await pickFileFor(reference);
    if (choice?.same) return take(choice.file);
    setDifferent(choice?.file);
    return false;
  }

  if (different) {
    return (
      <ConfirmDialog
        title={t('links.different.title')}
        message={t('links.different.message', {name: different.name})}
        action={t('links.different.action')}
        onConfirm={() => attempt(() => take(different))}
        onClose={() => setDifferent(null)}
      />
    );
  }
  const ways = [
    ...matches.map((file) => ({
      key: file.link,
      icon: mdiFileOutline,
      label: file.name,
      detail: file.folders.join(' / '),
      work: () => take(file),
    })),
    {
      key: 'folder',
      icon: mdiFolderSearchOutline,
      label: t('links.searchFolder'),
      detail: t('links.searchFolderDetail'),
      work: () => searchFolderForLinks(reference.uri),
    },
    {
      key: 'file',
      icon: mdiFileSearchOutline,
      label: t('links.chooseFile'),
      work: chooseFile,
    },
  ];
  const actions = (
    <>
      {busy && <Spinner />}
      <Button onPress={onClose}>{t('cancel')}</Button>
    </>
  );
  return (
    <Sheet title={t('links.relink')} actions={actions} onClose={onClose}>
      <Text variant="bodyMedium">
        {t(matches.length > 0 ? 'links.which' : 'links.where', {
          name: reference.fileName,
          count: matches.length,
        })}
      </Text>
      <View style={styles.rows}>
        {ways.map(({key, work, ...row}) => (
          <Row
            key={key}
            {...row}
            disabled={busy}
            onPress={() => attempt(work)}
          />
        ))}
      </View>
      {problem && !(problem === 'notThere' && matches.length > 1) && (
        <Text role="alert" variant="bodyMedium" style={{color: colors.danger}}>
          {t(`links.${problem}`)}
        </Text>
      )}
    </Sheet>
  );
}
