import {useEffect, useMemo, useRef} from 'react';
import {Keyboard} from 'react-native';
import {PointerType, usePanGesture} from 'react-native-gesture-handler';

import {onPointerDown} from '../platform/pointer';
import {onWheel} from '../platform/wheel';
import {createPointers} from './pointers';

/** The gesture that feeds a canvas's pointers and wheel to the stage's tool. */
export function useCanvasGesture(stage, canvasRef) {
  const pointers = useMemo(() => createPointers(stage), [stage]);
  // The gesture knows no keys, and only the type of its first pointer.
  const press = useRef(null);
  useEffect(
    () => onWheel(canvasRef.current, pointers.wheel),
    [canvasRef, pointers],
  );
  useEffect(
    () =>
      onPointerDown(canvasRef.current, (how) => {
        press.current = how;
      }),
    [canvasRef],
  );
  // Only its raw pointers are used. Unlike a manual gesture, a pan ends by itself.
  const config = useMemo(
    () => ({
      disableReanimated: true,
      minDistance: 0,
      onTouchesDown: ({changedTouches, pointerType}) => {
        Keyboard.dismiss();
        pointers.down(
          changedTouches,
          press.current ?? {stylus: pointerType === PointerType.STYLUS},
        );
      },
      onTouchesMove: ({changedTouches}) => pointers.move(changedTouches),
      onTouchesUp: ({changedTouches}) => pointers.up(changedTouches),
      onTouchesCancel: pointers.cancel,
    }),
    [pointers],
  );
  return usePanGesture(config);
}
