import {useEffect, useRef, useState} from 'react';

import {shareFile} from '../../platform/share';
import {exportBoard} from './export-board';

/**
 * Exports and shares a board. `state` is `{}`, then `{progress}`, then `{error}`
 * or `{result}`. Unmounting cancels, and nothing is shared after that.
 */
export function useExport() {
  const [state, setState] = useState({});
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(format, board) {
    running.current = new AbortController();
    const {signal} = running.current;
    const onProgress = (progress) => setState({progress});
    onProgress(0);
    try {
      const result = await exportBoard(format, {...board, signal, onProgress});
      if (signal.aborted) return;
      await shareFile(result.file);
      setState({result});
    } catch (error) {
      setState({error});
    }
  }
  return [state, start];
}
