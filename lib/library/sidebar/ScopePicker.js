import {useNavigation} from '@react-navigation/native';
import {memo, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {ALL} from '../../db';
import {changeLibraryView} from '../../state/library-view';
import {unlock} from '../../ui/lock/authenticate';
import Overlay from '../../ui/overlays/Overlay';
import ScopeEditor from './ScopeEditor';
import Sidebar from './Sidebar';

const styles = {
  docked: {width: 260, borderRightWidth: 1},
  drawer: {flex: 1, width: 310, maxWidth: '85%'},
};

/** The sidebar: `docked` beside the grid, or a drawer over it while `open`. */
function ScopePicker({docked, open, paused, onClose}) {
  const {t} = useTranslation('library');
  const {colors} = useTheme();
  const {top, bottom, left} = useSafeAreaInsets();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const scope = useSelector(({libraryView}) => libraryView.scope);
  const [editing, setEditing] = useState(null);

  const choose = useCallback(
    async (chosen) => {
      if (chosen.kind === 'hidden' && !(await unlock())) return;
      if (chosen.kind === 'duplicates') navigation.navigate('Duplicates');
      else dispatch(changeLibraryView({scope: chosen}));
      onClose();
    },
    [navigation, dispatch, onClose],
  );
  const sidebar = (
    <Sidebar
      scope={scope}
      paused={paused}
      onChoose={choose}
      onEdit={setEditing}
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
            {paddingTop: top, paddingBottom: bottom, paddingLeft: left},
          ]}>
          {sidebar}
        </Overlay>
      )}
      {editing && (
        <ScopeEditor
          {...editing}
          onMade={choose}
          onLeave={onClose}
          onDeleted={(id) =>
            id === scope.id && dispatch(changeLibraryView({scope: ALL}))
          }
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

export default memo(ScopePicker);
