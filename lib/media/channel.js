import {MediaError, toMediaError} from './media-error';

/**
 * One end of the protocol between the app and the engine. Either end can call
 * the other's `handlers`. Messages hold only what JSON can carry.
 */
export function createChannel(send, handlers = {}) {
  const calls = new Map();
  const served = new Map();
  let lastId = 0;
  let closedBy = null;

  async function serve({id, method, args}) {
    const controller = new AbortController();
    const reply = (message) => closedBy || send({id, ...message});
    served.set(id, controller);
    try {
      const value = await handlers[method](args, {
        signal: controller.signal,
        stillWorking: (progress) => reply({type: 'working', progress}),
      });
      reply({type: 'result', value});
    } catch (error) {
      const {code, details} = toMediaError(error);
      reply({type: 'failure', code, details});
    } finally {
      served.delete(id);
    }
  }

  const receivers = {
    call: serve,
    cancel: ({id}) => served.get(id)?.abort(),
    working: ({id, progress}) => calls.get(id)?.onWorking?.(progress),
    result: ({id, value}) => calls.get(id)?.resolve(value),
    failure: ({id, code, details}) =>
      calls.get(id)?.reject(new MediaError(code, details)),
  };

  return {
    receive: (message) => receivers[message.type]?.(message),

    /** Settles when the other end has stopped work, also after a cancel. */
    async call(method, args, {signal, onWorking} = {}) {
      if (closedBy || signal?.aborted) {
        throw closedBy ?? new MediaError('cancelled');
      }
      const id = ++lastId;
      const cancel = () => send({type: 'cancel', id});
      signal?.addEventListener('abort', cancel);
      try {
        return await new Promise((resolve, reject) => {
          calls.set(id, {resolve, reject, onWorking});
          send({type: 'call', id, method, args});
        });
      } finally {
        calls.delete(id);
        signal?.removeEventListener('abort', cancel);
      }
    },

    /** Fails every open call, for when the other end is gone. */
    close() {
      closedBy = new MediaError('unreadable', {
        reason: 'The decoder stopped',
        crashed: true,
      });
      calls.forEach(({reject}) => reject(closedBy));
    },
  };
}
