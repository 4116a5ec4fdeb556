import {boundsOf} from '../../db';
import {boxOnScreen} from '../camera';
import {selectedItems} from '../open-board';
import {createBrushes, record} from './brushes';
import {paintItems} from './paint-items';
import {paintSelection} from './paint-selection';
import {createSettledLayer} from './settled-layer';
import {createTextures} from './textures';

/** Hands `show` a picture of the stage, at most once a frame and only on change. */
export function createRenderer(stage, colors, show) {
  const brushes = createBrushes(colors);
  const textures = createTextures();
  const settled = createSettledLayer(stage, textures);
  let references = new Map();
  let shown;
  let frame = null;

  function paint(canvas) {
    const {camera, size, lifted} = stage;
    const scene = {brushes, references, textures};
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
    canvas.restore();

    const selected = lifted.length ? lifted : selectedItems(stage.board());
    if (selected.length === 0) return;
    const box = boxOnScreen(camera, size, boundsOf(selected));
    paintSelection(canvas, box, brushes);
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
      Object.values(brushes).forEach((brush) => brush.dispose());
      shown?.dispose();
    },
  };
}
