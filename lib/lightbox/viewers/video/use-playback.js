import {useCallback, useEffect, useRef, useState} from 'react';

import {frameAt, middleOfFrame, startingAt} from '../../../media';
import {clamp} from '../../stage/geometry';

const CATCH_UP_MS = 400;

/**
 * Which frame is on show, and whether the clip plays. While it plays, the number
 * follows the player; while it is paused, the player follows the number.
 */
export function usePlayback(stills) {
  const player = useRef(null);
  const [{number, playing}, setState] = useState({number: 0, playing: false});
  const [loop, setLoop] = useState(false);
  // The frames' times as the player counts them, once it is ready.
  const [clock, setClock] = useState(null);
  const [playable, setPlayable] = useState(true);
  const {last} = stills;

  // The frame that the player was last sent to, or null once it has played on.
  const sought = useRef(0);
  const seek = useCallback(
    (wanted) => {
      if (!clock || sought.current === wanted) return;
      sought.current = wanted;
      player.current?.seek(middleOfFrame(clock, wanted));
    },
    [clock],
  );

  // A player decodes from a key frame at every seek, which would slow stepping.
  // The engine's frame covers it then, so it catches up afterwards.
  const previous = useRef(number);
  useEffect(() => {
    const stepped = Math.abs(number - previous.current) === 1;
    previous.current = number;
    if (playing) {
      sought.current = null;
    } else if (stepped && stills.drawable) {
      const timer = setTimeout(seek, CATCH_UP_MS, number);
      return () => clearTimeout(timer);
    } else {
      seek(number);
    }
    return undefined;
  }, [stills, seek, playing, number]);

  const pauseAt = (choose) =>
    setState((old) => ({
      number: clamp(choose(old.number), 0, last),
      playing: false,
    }));
  const pause = () => pauseAt((current) => current);

  function play() {
    if (!playable) return;
    const start = number === last ? 0 : number;
    seek(start);
    setState({number: start, playing: true});
  }

  const onTime = (seconds) =>
    setState((old) =>
      old.playing && clock ? {...old, number: frameAt(clock, seconds)} : old,
    );

  return {
    number,
    playing,
    loop,
    playable,
    pause,
    toggle: playing ? pause : play,
    toggleLoop: () => setLoop((old) => !old),
    goTo: (wanted) => pauseAt(() => wanted),
    step: (by) => pauseAt((current) => current + by),
    playerProps: {
      ref: player,
      playing,
      loop,
      onTime,
      onReady: (start) => setClock(startingAt(stills, start)),
      onEnd: () =>
        setState((old) => (old.playing ? {number: last, playing: false} : old)),
      onError() {
        setPlayable(false);
        pause();
      },
    },
  };
}
