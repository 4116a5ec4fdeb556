import {useState} from 'react';

import {PictureView} from '../../../picture';
import Unreadable from '../Unreadable';

export default function ImageViewer(props) {
  const [error, setError] = useState(null);
  if (error) return <Unreadable onRetry={() => setError(null)} />;
  return <PictureView {...props} onError={setError} />;
}
