import fs from 'node:fs';
import path from 'node:path';

const RESOURCES = path.join(__dirname, '../../android/app/src/main/res');

export const service = {
  /** The options of the task that is running. */
  running: null,
  /** Android refuses to start a service from the background. */
  refusing: false,
};

export default {
  async start(task, options) {
    if (service.refusing) throw new Error('Not allowed to start service');
    const {type, name} = options.taskIcon;
    if (!fs.existsSync(path.join(RESOURCES, type, `${name}.xml`))) {
      throw new Error('Task icon not found');
    }
    service.running = options;
    task().then(() => this.stop());
  },
  async stop() {
    service.running = null;
  },
};
