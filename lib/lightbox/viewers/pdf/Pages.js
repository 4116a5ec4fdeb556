import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {PREVIEW_SIDE} from '../../../media';
import {
  CameraView,
  PictureView,
  useStill,
  useOriginalUrl,
} from '../../../picture';
import {HAS_PDF_READER, PdfReader} from '../../../platform/pdf-reader';
import {useContentSize, useViewerCommands} from '../../context';
import {ViewerBar} from '../../slots';
import {clamp} from '../../stage/geometry';
import Still from '../Still';
import Unreadable from '../Unreadable';
import {useSaveCapture} from '../use-save-capture';
import PdfBar from './PdfBar';

const READY_AROUND = [1, -1];
const styles = StyleSheet.create({
  reader: {pointerEvents: 'none'},
});

// The stage zooms to a multiple of this size, and the page stays sharp to there.
function sizeOnStage({width, height}) {
  const scale = PREVIEW_SIDE / Math.max(width, height);
  return {width: width * scale, height: height * scale};
}

/**
 * An open PDF. The phone's reader turns to a page at once. The engine's picture
 * of that page then covers it, and brings deep zoom and the study aids.
 */
export default function Pages({stills, password, ...view}) {
  const {t} = useTranslation('lightbox');
  const {reference, stage, fit, camera} = view;
  const url = useOriginalUrl(reference);
  const capture = useSaveCapture();
  const [number, setNumber] = useState(1);
  const [readerWorks, setReaderWorks] = useState(HAS_PDF_READER);
  const {still, error} = useStill(stills, number, READY_AROUND);
  const step = (by) => setNumber((old) => clamp(old + by, 1, stills.last));
  useContentSize(still && sizeOnStage(still));
  useViewerCommands({stepBack: () => step(-1), stepForward: () => step(1)});

  const poster = !still && !error && number === 1 && !reference.needsPassword;
  return (
    <>
      {poster && <PictureView {...view} />}
      {readerWorks && url && (
        <CameraView
          stage={stage}
          fit={fit}
          camera={camera}
          style={styles.reader}>
          <PdfReader
            url={url}
            page={number}
            password={password}
            style={fit}
            onError={() => setReaderWorks(false)}
          />
        </CameraView>
      )}
      {still && (!readerWorks || still.number === number) && (
        <Still {...view} still={still} />
      )}
      {error && !readerWorks && <Unreadable hint={t('pdf.damaged')} />}
      <ViewerBar>
        <PdfBar
          stills={stills}
          number={number}
          capture={capture}
          onStep={step}
          onGoTo={setNumber}
        />
      </ViewerBar>
    </>
  );
}
