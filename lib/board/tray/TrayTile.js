import {memo, useContext} from 'react';

import Thumbnail from '../../ui/grid/Thumbnail';
import Tile from '../../ui/grid/Tile';
import {useWide} from '../../ui/use-wide';
import {GHOST_SIDE} from '../drag/DragLayer';
import Pullable from '../drag/Pullable';
import {placeAt} from '../place';
import {TakeContext} from './use-picking';

/** A tile that can be pulled out of the tray, across the way that the tray scrolls. */
function TrayTile({reference, onPress, ...tile}) {
  const take = useContext(TakeContext);
  return (
    <Pullable
      way={useWide() ? 'sideways' : 'upright'}
      ghost={
        <Thumbnail
          reference={reference}
          width={GHOST_SIDE}
          height={GHOST_SIDE}
        />
      }
      onDrop={(stage, point) => placeAt(stage, take(reference), point)}>
      {(unlessPulled) => (
        <Tile
          {...tile}
          reference={reference}
          onPress={unlessPulled(() => onPress(reference))}
        />
      )}
    </Pullable>
  );
}

export default memo(TrayTile);
