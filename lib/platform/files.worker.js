import {writeBytes, writeInPlace} from './files.web';

// Flushed, because a row will say that the file is there.
onmessage = async ({data: {id, path, blob, inPlace}}) => {
  try {
    const write = inPlace ? writeInPlace : writeBytes;
    const content = (await write(path, blob, {flush: true}))?.content;
    postMessage({id, content}, content ? [content] : []);
  } catch ({name, message}) {
    postMessage({id, error: {name, message}});
  }
};
