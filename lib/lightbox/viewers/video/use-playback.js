import {useEffect, useRef, useState} from 'react';

import {frameAt, middleOfFrame, startingAt} from '../../../media';
import {clamp} from '../../stage/geometry';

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

  useEffect(() => {
    if (clock && !playing) player.current?.seek(middleOfFrame(clock, number));
  }, [clock, playing, number]);

  const pauseAt = (choose) =>
    setState((old) => ({
      number: clamp(choose(old.number), 0, last),
      playing: false,
    }));
  const pause = () => pauseAt((current) => current);

  function play() {
    if (!playable) return;
    const start = number === last ? 0 : number;
    if (clock && start !== number)
      player.current.seek(middleOfFrame(clock, start));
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
