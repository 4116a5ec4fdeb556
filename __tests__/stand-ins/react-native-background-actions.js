export const service = {
  /** The options of the task that is running. */
  running: null,
  /** Android refuses to start a service from the background. */
  refusing: false,
};

export default {
  async start(task, options) {
    if (service.refusing) throw new Error('Not allowed to start service');
    service.running = options;
    task().then(() => this.stop());
  },
  async stop() {
    service.running = null;
  },
};
