import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {createFolder} from '../db';
import {changeLibraryView, selectOpenFolderId} from '../state/library-view';
import Overlay from '../ui/Overlay';
import PromptDialog from '../ui/PromptDialog';
import {useScopeName} from '../ui/use-scope-name';
import Sidebar from './Sidebar';

const styles = {
  docked: {width: 240, borderRightWidth: 1},
  drawer: {flex: 1, width: 300, maxWidth: '85%'},
};

/** The sidebar: `docked` beside the grid, or a drawer over it while `open`. */
function ScopePicker({docked, open, paused, onClose}) {
  const {t} = useTranslation('library');
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();
  const scope = useSelector(({libraryView}) => libraryView.scope);
  const parentId = useSelector(selectOpenFolderId);
  const scopeName = useScopeName(scope);
  const [naming, setNaming] = useState(false);

  const choose = (chosen) => {
    dispatch(changeLibraryView({scope: chosen}));
    onClose();
  };
  const sidebar = (
    <Sidebar
      scope={scope}
      paused={paused}
      onChoose={choose}
      onNewFolder={() => setNaming(true)}
    />
  );
  return (
    <>
      {docked && (
        <View
          style={[
            styles.docked,
            {backgroundColor: colors.panel, borderColor: colors.divider},
          ]}>
          {sidebar}
        </View>
      )}
      {!docked && open && (
        <Overlay
          label={t('browse')}
          onClose={onClose}
          style={[
            styles.drawer,
            {
              paddingTop: insets.top,
              paddingBottom: insets.bottom,
              paddingLeft: insets.left,
            },
          ]}>
          {sidebar}
        </Overlay>
      )}
      {naming && (
        <PromptDialog
          title={
            parentId ? t('newFolderIn', {name: scopeName}) : t('newFolder')
          }
          action={t('ui:create')}
          onSubmit={async (name) =>
            choose({kind: 'folder', id: await createFolder(name, parentId)})
          }
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}

export default memo(ScopePicker);
