import {mdiPlus} from '@mdi/js';
import {useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {listFolders, listSmartFolders, listTags} from '../../db';
import {useQuery} from '../../state/use-query';
import Heading from '../../ui/Heading';
import IconButton from '../../ui/IconButton';
import LockRow from '../../ui/lock/LockRow';
import ScopeRow from './ScopeRow';

const FIXED = ['all', 'favourites', 'hidden', 'duplicates', 'trash'];

const styles = {
  content: {padding: 8},
  header: {
    marginTop: 8,
    paddingLeft: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  hint: {paddingHorizontal: 12},
};

// Deferred, so that drawing these rows gives way to the tiles.
const useList = (read, paused) =>
  useDeferredValue(useQuery(read, [], {paused}).data);

export default function Sidebar({scope, paused, onChoose, onEdit}) {
  const {t} = useTranslation('library');
  const {colors} = useTheme();
  const lists = {
    folder: useList(listFolders, paused),
    smart: useList(listSmartFolders, paused),
    tag: useList(listTags, paused),
  };
  const sections = [
    {data: FIXED.map((kind) => ({kind, name: t(`ui:scope.${kind}`)}))},
    ...Object.entries(lists).map(([kind, rows]) => ({
      kind,
      data: (rows ?? []).map((row) => ({...row, kind})),
    })),
  ];
  return (
    <SectionList
      role="navigation"
      aria-label={t('browse')}
      contentContainerStyle={styles.content}
      sections={sections}
      initialNumToRender={30}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      keyExtractor={({kind, id}) => id ?? kind}
      renderItem={({item}) => (
        <ScopeRow
          {...item}
          selected={scope.kind === item.kind && scope.id === item.id}
          onChoose={onChoose}
          onEdit={onEdit}
        />
      )}
      renderSectionHeader={({section: {kind}}) =>
        kind && (
          <View style={styles.header}>
            <Heading>{t(`${kind}.title`)}</Heading>
            <IconButton
              icon={mdiPlus}
              label={t(`${kind}.new`)}
              color={colors.secondaryText}
              onPress={() =>
                onEdit({
                  edit: kind === 'smart' ? 'rules' : 'create',
                  item: {kind},
                })
              }
            />
          </View>
        )
      }
      renderSectionFooter={({section: {kind}}) => (
        <>
          {lists[kind]?.length === 0 && (
            <Text
              variant="bodySmall"
              style={[styles.hint, {color: colors.secondaryText}]}>
              {t(`${kind}.none`)}
            </Text>
          )}
          {kind === 'folder' && <LockRow kind={kind} />}
        </>
      )}
    />
  );
}
