import {saveViewport} from '../db';
import {saving} from '../ui/failures';
import {reveal, toBoard} from './camera';
import {createItemIndex} from './item-index';
import {selectBoard} from './open-board';
import {selectPen} from './pen';

const SETTLE_MS = 150;

/**
 * What changes on every frame of a gesture, kept out of React and Redux. Tools
 * write to it and the renderer reads it:
 * - `camera`, and `moving` until it rests
 * - `lifted`: items, back to front, that stand in for their saved selves until dropped
 * - `draft`: the stroke, shape or connector being drawn, as an item without an id
 * - `hidden`: the ids of the strokes that the eraser has crossed, a new Set each time
 * - `marquee`: a box in board units
 * It also has the item index's `items()`, `revision()` and `onItems(listener)`.
 */
export function createStage(store, boardId) {
  const listeners = new Set();
  let settleTimer;
  let toReveal;

  const stage = {
    camera: null,
    size: null,
    lifted: [],
    draft: null,
    hidden: new Set(),
    marquee: null,
    moving: false,
    tool: 'select',
    // The note being typed, {id, stepKey}; the id of the clip that plays; the open sheet.
    typing: null,
    playing: null,
    sheet: null,
    // Set by the screen.
    references: new Map(),
    showReference: null,
    ...createItemIndex(store),
    pen: () => selectPen(store.getState()),
    referenceOf: ({refId}) => stage.references.get(refId),
    chooseTool: (tool) => stage.update({tool}),
    dragging: () =>
      Boolean(
        stage.lifted.length ||
        stage.hidden.size ||
        stage.draft ||
        stage.marquee,
      ),
    dispatch: store.dispatch,
    board: () => selectBoard(store.getState()),
    ready: () => Boolean(stage.camera && stage.size),
    toBoard: (point) => toBoard(stage.camera, stage.size, point),

    /** Calls `listener` when the stage or the board changes. */
    subscribe(listener) {
      listeners.add(listener);
      const leaveStore = store.subscribe(listener);
      return () => {
        listeners.delete(listener);
        leaveStore();
      };
    },

    update(changes) {
      Object.assign(stage, changes);
      if (toReveal && stage.ready()) {
        const box = toReveal;
        toReveal = null;
        stage.look(reveal(stage.camera, stage.size, box));
      }
      listeners.forEach((listener) => listener());
    },

    /** Takes a board's saved viewport. A camera that is already set stays. */
    restore({reveal: box, ...camera}) {
      toReveal = box;
      stage.update({camera: stage.camera ?? camera});
    },

    /** Moves the camera, and saves it once it rests. */
    look(camera) {
      clearTimeout(settleTimer);
      settleTimer = setTimeout(stage.settle, SETTLE_MS);
      stage.update({camera, moving: true});
    },

    settle() {
      if (!stage.moving) return;
      clearTimeout(settleTimer);
      saving(saveViewport(boardId, stage.camera));
      stage.update({moving: false});
    },
  };
  return stage;
}
