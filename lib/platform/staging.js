// A file is written in this folder and then renamed, so that it is whole or absent.
const STAGING = 'staging';
const startedAt = Date.now();
// Each of the browser's Workers has its own copy of this module.
const writer = Math.random().toString(36).slice(2);
let count = 0;

/** A path for a passing file or folder. What is left there goes at the next start. */
export const newStagingPath = () =>
  `${STAGING}/${startedAt}-${writer}-${count++}`;

/** The staging folder, on a platform's own `namesIn` and `remove`. */
export const createStaging = ({namesIn, remove}) => ({
  /** Lends `use` a new path to write and then move. A failure leaves nothing there. */
  async stage(use) {
    const path = newStagingPath();
    try {
      await use(path);
    } catch (error) {
      // What can't be removed now goes at the next start.
      await remove(path).catch(() => {});
      throw error;
    }
  },

  /** Removes what earlier runs left half written. Workers start after the page. */
  async clear() {
    for (const name of await namesIn(STAGING)) {
      if (parseInt(name, 10) < startedAt) await remove(`${STAGING}/${name}`);
    }
  },
});
