import {createObservable} from '../../basics/observable';
import {createChannel} from '../channel';

/**
 * The app's end of the link to the engine's page. Messages wait until the page
 * says that it is ready. Each restart is a new generation, which the component
 * mounts as a new WebView.
 */
export function createPageLink(createHandlers) {
  const generation = createObservable(0);
  let outbox;
  let post;
  let channel;

  function open() {
    outbox = [];
    post = null;
    channel = createChannel((message) => {
      const text = JSON.stringify(message);
      return post ? post(text) : outbox.push(text);
    }, createHandlers());
  }

  function restart() {
    channel.close();
    open();
    generation.set(generation.get() + 1);
  }

  open();
  return {
    restart,
    call: (...request) => channel.call(...request),
    getGeneration: generation.get,
    subscribe: generation.subscribe,

    /** Takes a message from the page. `reply` posts text to that page. */
    receive(text, reply) {
      const message = JSON.parse(text);
      if (message.type !== 'ready') {
        channel.receive(message);
      } else if (post) {
        // The system reloaded the page, which has forgotten its jobs.
        restart();
      } else {
        post = reply;
        outbox.splice(0).forEach((waiting) => post(waiting));
      }
    },
  };
}
