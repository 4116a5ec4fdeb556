import {
  mdiEyeOffOutline,
  mdiFolderOutline,
  mdiFolderPlusOutline,
  mdiHeartOutline,
  mdiImageMultipleOutline,
  mdiTagOutline,
  mdiTrashCanOutline,
} from '@mdi/js';

import {useTranslation} from 'react-i18next';
import {SectionList, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {listFolders, listTags} from '../db';
import {useQuery} from '../state/use-query';
import Heading from '../ui/Heading';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import {TARGET} from '../ui/theme';

const ICONS = {
  all: mdiImageMultipleOutline,
  favourites: mdiHeartOutline,
  hidden: mdiEyeOffOutline,
  trash: mdiTrashCanOutline,
  folder: mdiFolderOutline,
  tag: mdiTagOutline,
};
const FIXED = ['all', 'favourites', 'hidden', 'trash'];

const styles = {
  content: {padding: 8},
  header: {
    minHeight: TARGET,
    marginTop: 8,
    paddingLeft: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  hint: {paddingHorizontal: 12},
};

export default function Sidebar({scope, paused, onChoose, onNewFolder}) {
  const {t} = useTranslation('library');
  const {colors} = useTheme();
  const {data: folders = []} = useQuery(listFolders, [], {paused});
  const {data: tags = []} = useQuery(listTags, [], {paused});
  const sections = [
    {data: FIXED.map((kind) => ({kind, name: t(`ui:scope.${kind}`)}))},
    {
      title: t('folders'),
      hint: t('noFolders'),
      action: (
        <IconButton
          icon={mdiFolderPlusOutline}
          label={t('newFolder')}
          color={colors.secondaryText}
          onPress={onNewFolder}
        />
      ),
      data: folders.map((folder) => ({...folder, kind: 'folder'})),
    },
    {
      title: t('tags'),
      hint: t('noTags'),
      data: tags.map((tag) => ({...tag, kind: 'tag'})),
    },
  ];
  return (
    <SectionList
      role="navigation"
      aria-label={t('browse')}
      contentContainerStyle={styles.content}
      sections={sections}
      initialNumToRender={30}
      stickySectionHeadersEnabled={false}
      keyExtractor={({kind, id}) => id ?? kind}
      renderItem={({item: {kind, id, name, depth, count}}) => (
        <Row
          icon={ICONS[kind]}
          label={name}
          depth={depth}
          aside={count}
          selected={scope.kind === kind && scope.id === id}
          onPress={() => onChoose({kind, id})}
        />
      )}
      renderSectionHeader={({section: {title, action}}) =>
        title && (
          <View style={styles.header}>
            <Heading>{title}</Heading>
            {action}
          </View>
        )
      }
      renderSectionFooter={({section: {data, hint}}) =>
        data.length === 0 && (
          <Text
            variant="bodySmall"
            style={[styles.hint, {color: colors.secondaryText}]}>
            {hint}
          </Text>
        )
      }
    />
  );
}
