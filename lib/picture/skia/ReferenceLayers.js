import {memo} from 'react';
import {useWindowDimensions} from 'react-native';

import {displaySize} from '../display-size';
import {boundsOn, hasTiles, rectOf, tilesOnStage, wholePiece} from '../pieces';
import {DetailCanvas, WholeCanvas} from './StageCanvases';
import {useAnimation} from './use-animation';
import {usePieces} from './use-images';

/** The animation's frame, or else the sharpest whole picture that has loaded. */
function useWhole(reference, frame, sizes) {
  const whole = displaySize(reference);
  const getPieces = usePieces(
    reference,
    sizes.map((size) => wholePiece(whole, size)),
  );
  return () =>
    frame
      ? [{image: frame, rect: rectOf(whole)}]
      : getPieces()
          .filter(({image}) => image)
          .slice(-1);
}

const Whole = memo(({reference, frame, ...props}) => {
  const sizes = reference.loadUrl ? ['preview'] : ['thumbnail', 'preview'];
  const getPieces = useWhole(reference, frame, sizes);
  const whole = displaySize(reference);
  return <WholeCanvas {...props} whole={whole} getPieces={getPieces} />;
});

const Detail = memo(({reference, frame, ...props}) => {
  const {scale} = useWindowDimensions();
  const {stage, settled, aids} = props;
  const whole = displaySize(reference);
  const bounds = boundsOn(
    props,
    aids?.mirror ? {...settled, x: -settled.x} : settled,
  );
  const tiled = hasTiles(reference) && !frame;
  const tiles = tiled ? tilesOnStage(whole, stage, bounds, scale) : [];
  const getWhole = useWhole(reference, frame, ['preview']);
  const getTiles = usePieces(reference, tiles);
  const sharp = () => tiles.length > 0 && getTiles().every(({image}) => image);
  return (
    <DetailCanvas
      {...props}
      testID={sharp() ? 'tiles' : 'detail'}
      whole={whole}
      getPieces={() => (sharp() ? getTiles() : [...getWhole(), ...getTiles()])}
    />
  );
});

/** What `PictureView` draws over its plain images. `whole` is 'shown' or 'hidden'. */
export default function ReferenceLayers({
  whole,
  detail,
  settled,
  animate,
  paused,
  ...props
}) {
  const frame = useAnimation(props.reference, {enabled: animate, paused});
  return (
    <>
      {whole && <Whole {...props} frame={frame} hidden={whole === 'hidden'} />}
      {detail && <Detail {...props} frame={frame} settled={settled} />}
    </>
  );
}
