import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {PageView} from '../../../media';
import Spinner from '../../../ui/Spinner';
import {useLightbox, useViewerCommands} from '../../context';
import {ViewerBar} from '../../slots';
import ModelBar from './ModelBar';
import ModelFailure from './ModelFailure';
import {useModelPage} from './use-model-page';
import {useSaveView} from './use-save-view';

const styles = {
  page: {flex: 1},
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
};

function Attempt({reference, aids, onRetry}) {
  const {t} = useTranslation('lightbox');
  const {look, run} = useLightbox();
  const ground = useTheme().colors[look.surround];
  const page = useModelPage(reference, {...aids, ground}, () => {
    run('toggleControls');
  });
  const {saveView, saving} = useSaveView(reference, page);
  const {shown, error} = page;
  const tell = (name, args) => shown && !error && page.tell(name, args);

  useViewerCommands({
    zoomIn: () => tell('zoom', {steps: 1}),
    zoomOut: () => tell('zoom', {steps: -1}),
    zoomToFit: () => tell('reset'),
    zoomToPixels: () => {},
    stepBack: () => tell('orbit', {x: -1, y: 0}),
    stepForward: () => tell('orbit', {x: 1, y: 0}),
  });

  if (error) return <ModelFailure error={error} onRetry={onRetry} />;
  return (
    <View testID={shown ? 'model' : 'model-loading'} style={styles.page}>
      <View testID="picture" style={styles.page}>
        <PageView
          name="model.html"
          link={page.link}
          title={t('model3d.view', {fileName: reference.fileName})}
          ground={ground}
          onFailure={page.fail}
        />
      </View>
      {!shown && (
        <View style={[styles.cover, {backgroundColor: ground}]}>
          <Spinner />
        </View>
      )}
      <ViewerBar>
        <ModelBar shown={shown} saving={saving} tell={tell} onSave={saveView} />
      </ViewerBar>
    </View>
  );
}

/** Each try gets a new page, since a failed one may have lost its GPU. */
export default function ModelViewer(props) {
  const [tries, setTries] = useState(0);
  return <Attempt key={tries} {...props} onRetry={() => setTries(tries + 1)} />;
}
