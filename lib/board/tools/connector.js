import {
  addItems,
  connectorsOf,
  selectItems,
  withoutConnectors,
} from '../changes';
import {select} from '../edits';
import {itemAround} from '../hit-test';
import {connectorBetween, rejoin} from '../items';
import {inkOf} from '../pen';
import {dragDraft} from './drag-draft';
import {startPan} from './pan';
import {itemUnder, reachOf} from './picking';

/** Joins two items, unless a connector already runs that way between them. */
function connect(stage, from, to) {
  const existing = connectorsOf(stage, [from]).filter(
    ({toId}) => toId === to.id,
  );
  const fields = {...connectorBetween(from, to), ...inkOf(stage)};
  stage.chooseTool('select');
  selectItems(stage, existing.length ? existing : addItems(stage, [fields]));
}

/** Drag from one item to another, or tap one and then the other. */
export const connectorTool = {
  inks: true,
  tap(stage, point) {
    const item = itemUnder(stage, point, withoutConnectors(stage.items()));
    const [firstId] = stage.board().selection;
    if (item && firstId && firstId !== item.id)
      connect(stage, stage.itemById(firstId), item);
    else stage.dispatch(select(item ? [item.id] : []));
  },
  drag(stage, point) {
    const solid = withoutConnectors(stage.items());
    const from = itemUnder(stage, point, solid);
    if (!from) return startPan(stage, point);
    let to;
    const draftAt = (at) => {
      const under = itemAround(solid, at, reachOf(stage));
      to = under === from ? undefined : under;
      const loose = {...at, w: 0, h: 0, rotation: 0};
      return {type: 'connector', ...inkOf(stage), ...rejoin(from, to ?? loose)};
    };
    return dragDraft(stage, draftAt, () => to && connect(stage, from, to));
  },
};
