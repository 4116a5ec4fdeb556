import {mdiAlertCircleOutline} from '@mdi/js';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'react-native-paper';

import {getBoard} from '../db';
import {useQuery} from '../state/use-query';
import EmptyState from '../ui/EmptyState';
import {useLayer} from '../ui/overlays/layers';
import Screen from '../ui/Screen';
import Spinner from '../ui/Spinner';
import BoardBar from './BoardBar';
import {shortcutsOf} from './commands';
import {useStage} from './use-stage';
import Workspace from './Workspace';

const styles = {spinner: {flex: 1}};

/** The route `Board`, with params `{id}`. */
export default function BoardScreen({navigation, route}) {
  const {id} = route.params;
  const {t} = useTranslation('board');
  const {colors} = useTheme();
  const {data: board} = useQuery(getBoard, [id], {topics: ['boards']});
  const {stage, loaded, error} = useStage(id);
  const goBack = () => navigation.goBack();
  useLayer(goBack, {modal: false, escape: false, keys: shortcutsOf(stage)});

  useEffect(() => {
    const view = {scope: {kind: 'board', id}};
    stage.update({
      showReference: (refId) =>
        navigation.navigate('Lightbox', {id: refId, view}),
    });
  }, [navigation, stage, id]);

  function content() {
    if (error || board === null) {
      return (
        <EmptyState
          icon={mdiAlertCircleOutline}
          title={t('gone.title')}
          hint={error?.message ?? t('gone.hint')}
        />
      );
    }
    if (!loaded || !stage.camera) return <Spinner style={styles.spinner} />;
    return <Workspace key={id} stage={stage} />;
  }

  return (
    <Screen style={{backgroundColor: colors.panel}}>
      <BoardBar board={board} stage={stage} onBack={goBack} />
      {content()}
    </Screen>
  );
}
