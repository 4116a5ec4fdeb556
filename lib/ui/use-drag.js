import {useRef} from 'react';

/** The way that each arrow key drags. */
export const ARROWS = {
  ArrowLeft: {x: -1, y: 0},
  ArrowRight: {x: 1, y: 0},
  ArrowUp: {x: 0, y: -1},
  ArrowDown: {x: 0, y: 1},
};

/**
 * Props that make a view follow one finger or the mouse. Each handler is given
 * `{x, y, dx, dy}`: the place in the view as it lay at the start, and the way
 * travelled. `onEnd` also gets `cancelled`. While `yields()` is true, a scroll
 * view may take the touch. The view's children must not catch touches.
 */
export function useDrag({onStart, onMove, onEnd, yields}) {
  const start = useRef(null);
  const read = ({nativeEvent: {pageX, pageY}}) => {
    const dx = pageX - start.current.pageX;
    const dy = pageY - start.current.pageY;
    return {x: start.current.x + dx, y: start.current.y + dy, dx, dy};
  };
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant(event) {
      const {locationX: x, locationY: y, pageX, pageY} = event.nativeEvent;
      start.current = {x, y, pageX, pageY};
      onStart?.(read(event));
    },
    onResponderMove: (event) => onMove(read(event)),
    onResponderRelease: (event) => onEnd?.(read(event)),
    onResponderTerminate: () => onEnd?.({cancelled: true}),
    onResponderTerminationRequest: () => yields?.() ?? false,
  };
}
