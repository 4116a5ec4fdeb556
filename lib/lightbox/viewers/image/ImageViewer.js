import {useState} from 'react';

import {PictureView} from '../../../picture';
import Unreadable from '../Unreadable';
import AnimationBar from './AnimationBar';

export default function ImageViewer(props) {
  const {reference, active} = props;
  const [error, setError] = useState(null);
  const [paused, setPaused] = useState(false);
  if (error)
    return <Unreadable active={active} onRetry={() => setError(null)} />;
  return (
    <>
      <PictureView {...props} paused={paused} onError={setError} />
      {active && Boolean(reference.animated) && (
        <AnimationBar paused={paused} onToggle={() => setPaused(!paused)} />
      )}
    </>
  );
}
