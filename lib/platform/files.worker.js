import {writeBytes, writeInPlace, writeOnce} from './files.web';

const WRITES = {staged: writeBytes, inPlace: writeInPlace, once: writeOnce};

// A file that can't be made again is flushed, because a row will say it is there.
onmessage = async ({data: {id, path, blob, how}}) => {
  try {
    const content = (await WRITES[how](path, blob, {flush: true}))?.content;
    postMessage({id, content}, content ? [content] : []);
  } catch ({name, message}) {
    postMessage({id, error: {name, message}});
  }
};
