import {useEffect, useEffectEvent, useState} from 'react';

import IconButton from '../../ui/IconButton';

const HOLD_MS = 350;
const REPEAT_MS = 80;

/** Steps once at a tap, and again and again while it is held. */
export default function StepButton({onStep, ...props}) {
  const [held, setHeld] = useState(false);
  // A button that is disabled under the finger never hears of its release.
  if (held && props.disabled) setHeld(false);
  const step = useEffectEvent(onStep);
  useEffect(() => {
    if (!held) return undefined;
    step();
    const timer = setInterval(step, REPEAT_MS);
    return () => clearInterval(timer);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is not a dependency
  }, [held]);
  return (
    <IconButton
      {...props}
      delayLongPress={HOLD_MS}
      onPress={() => onStep()}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
    />
  );
}
