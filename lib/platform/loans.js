// Phone only. The WebView and Skia open nothing outside the library folder, so
// a linked file is lent to them as a passing copy.
import {addressOfLink} from './linked-files';

const BUDGET_BYTES = 512 * 2 ** 20;
// Whatever their size: the file on screen, and those being imported.
const ALWAYS_KEPT = 3;

/** `prefix` starts each copy's path. `copy(address, path)` resolves to its size. */
export function createLoans({prefix, copy, remove}) {
  // In the order of their last use.
  const loans = new Map();
  let count = 0;

  async function end(uri) {
    const loan = loans.get(uri);
    loans.delete(uri);
    await loan?.copied.then(remove).catch(() => {});
  }

  async function trim() {
    let total = [...loans.values()].reduce((sum, {size}) => sum + size, 0);
    for (const [uri, {size}] of [...loans].slice(0, -ALWAYS_KEPT)) {
      if (total <= BUDGET_BYTES) return;
      total -= size;
      await end(uri);
    }
  }

  async function begin(uri, loan) {
    // iOS plays a video only under its extension.
    const path = `${prefix}${count++}${/\.[a-z\d]{1,4}$/i.exec(uri)?.[0] ?? ''}`;
    loan.size = await copy(await addressOfLink(uri), path);
    return path;
  }

  /** Resolves to the path of a copy in the library folder. */
  function lend(uri) {
    const loan = loans.get(uri) ?? {size: 0};
    loans.delete(uri);
    loans.set(uri, loan);
    if (!loan.copied) {
      loan.copied = begin(uri, loan);
      loan.copied.then(
        trim,
        () => loans.get(uri) === loan && loans.delete(uri),
      );
    }
    return loan.copied;
  }

  return {lend, end};
}
