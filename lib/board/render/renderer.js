import {PixelRatio} from 'react-native';

import {visibleBox} from '../camera';
import {overlayOf} from '../overlay';
import {record} from './brushes';
import {paintItems} from './paint-items';
import {paintSelection} from './paint-selection';
import {createSettledLayer} from './settled-layer';
import {createTextures} from './textures';

/** Hands `show` a picture of the stage, at most once a frame and only on change. */
export function createRenderer(stage, colors, show) {
  const textures = createTextures();
  const settled = createSettledLayer(stage, textures);
  let references = new Map();
  let shown;
  let frame = null;

  function paint(canvas) {
    const {camera, size, lifted} = stage;
    const density = camera.zoom * PixelRatio.get();
    const region = visibleBox(camera, size);
    const scene = {colors, references, textures, density, region};
    const [behind, inFront] = settled.pictures(scene);
    canvas.save();
    canvas.translate(
      size.width / 2 - camera.x * camera.zoom,
      size.height / 2 - camera.y * camera.zoom,
    );
    canvas.scale(camera.zoom, camera.zoom);
    canvas.drawPicture(behind);
    paintItems(canvas, lifted, {...scene, lifted: true});
    canvas.drawPicture(inFront);
    if (stage.draft) paintItems(canvas, [stage.draft], scene);
    canvas.restore();
    paintSelection(canvas, overlayOf(stage), colors);
  }

  function draw() {
    frame = null;
    if (!stage.ready()) return;
    const {width, height} = stage.size;
    const picture = record({x: 0, y: 0, w: width, h: height}, paint);
    show(picture);
    shown?.dispose();
    shown = picture;
  }

  function schedule() {
    frame ??= requestAnimationFrame(draw);
  }

  const unsubscribe = stage.subscribe(schedule);
  textures.onChange = () => {
    settled.invalidate();
    schedule();
  };
  schedule();

  return {
    /** Maps a reference's id to it, or to null when it is missing. */
    setReferences(next) {
      references = next;
      schedule();
    },
    stop() {
      cancelAnimationFrame(frame);
      unsubscribe();
      textures.release();
      settled.dispose();
      shown?.dispose();
    },
  };
}
