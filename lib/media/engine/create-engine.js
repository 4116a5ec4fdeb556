import {MediaError} from '../media-error';
import {JOBS} from './jobs';
import {inMemory, openFile} from './open-file';

/**
 * The handlers that a host serves. Each job gets its arguments and a context,
 * which is all that it knows of the host.
 */
export function createEngine({storage, maxMegapixels}) {
  function createContext(args, {signal, stillWorking}) {
    const stopIfCancelled = () => {
      if (signal.aborted) {
        throw new MediaError('cancelled');
      }
    };
    return {
      args,
      maxMegapixels,
      signal,
      stillWorking,
      stopIfCancelled,
      exists: storage.exists,
      readAll: storage.readAll,
      writeInPieces: storage.writeInPieces,
      openFile: async (path) =>
        args.content && path === args.path
          ? openFile(inMemory(new Uint8Array(args.content)))
          : openFile(await storage.open(path)),
      write(path, blob) {
        stopIfCancelled();
        return storage.write(path, blob);
      },
      writeOnce(path, blob) {
        stopIfCancelled();
        return storage.writeOnce(path, blob);
      },
    };
  }

  return Object.fromEntries(
    Object.entries(JOBS).map(([name, job]) => [
      name,
      (args, call) => job(args, createContext(args, call)),
    ]),
  );
}
