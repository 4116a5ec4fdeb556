import {writeBytes} from './files.web';

// Flushed, because a row will say that the file is there.
onmessage = ({data: {id, path, blob}}) =>
  writeBytes(path, blob, {flush: true}).then(
    () => postMessage({id}),
    ({name, message}) => postMessage({id, error: {name, message}}),
  );
