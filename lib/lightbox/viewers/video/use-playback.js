import {useCallback, useEffect, useRef, useState} from 'react';

import {frameAt, middleOfFrame} from '../../../media';
import {clamp} from '../../stage/geometry';

/**
 * Which frame is on show, and whether the clip plays. While it plays, the number
 * follows the player; while it is paused, the player follows the number.
 */
export function usePlayback(stills) {
  const player = useRef(null);
  const [{number, playing}, setState] = useState({number: 0, playing: false});
  const [loop, setLoop] = useState(false);
  const [status, setStatus] = useState('loading');
  const {last} = stills;

  useEffect(() => {
    if (status === 'ready' && !playing)
      player.current.seek(middleOfFrame(stills, number));
  }, [stills, status, playing, number]);

  const pauseAt = (choose) =>
    setState((old) => ({
      number: clamp(choose(old.number), 0, last),
      playing: false,
    }));
  const pause = () => pauseAt((current) => current);

  function play() {
    if (status === 'failed') return;
    const start = number === last ? 0 : number;
    if (start !== number) player.current?.seek(middleOfFrame(stills, start));
    setState({number: start, playing: true});
  }

  const onTime = useCallback(
    (seconds) =>
      setState((old) =>
        old.playing ? {...old, number: frameAt(stills, seconds)} : old,
      ),
    [stills],
  );

  return {
    number,
    playing,
    loop,
    playable: status !== 'failed',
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
      onReady: () => setStatus('ready'),
      onEnd: () =>
        setState((old) => (old.playing ? {number: last, playing: false} : old)),
      onError() {
        setStatus('failed');
        pause();
      },
    },
  };
}
