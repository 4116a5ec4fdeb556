// Text, because the phone's JavaScript engine keeps no source for a function.
// While collecting, it outlines images, and a tap on one posts {urls}: its
// versions, the largest first. Nothing that a user typed goes into it.
const INSTALL = String.raw`
if (!window.referenceCollector) {
  const collector = (window.referenceCollector = {on: false});
  const LAZY = ['data-original', 'data-full', 'data-src', 'data-lazy-src'];
  const PICTURE_FILE = /\.(jpe?g|png|gif|webp|avif|heic|jxl|tiff?|bmp)([?#]|$)/i;

  // A URL in a srcset may hold commas, but no spaces.
  const sizedUrls = (srcset) =>
    [...(srcset || '').matchAll(/([^\s,]\S*?)(?:,+(?=\s|$)|\s+([\d.]+)([wx])\s*(?:,|$)|\s*,\s|\s*$)/g)]
      .map(([, url, size = 1, unit]) => ({url, size: size * (unit === 'w' ? 1 : 1000)}));

  function versionsOf(element) {
    if (element.tagName !== 'IMG') {
      const background = /url\("(.*?)"\)/.exec(getComputedStyle(element).backgroundImage);
      return background && !element.matches('html, body') ? [background[1]] : [];
    }
    const offers = [element, ...(element.closest('picture')?.querySelectorAll('source') ?? [])];
    const sized = offers
      .flatMap((offer) => ['srcset', 'data-srcset'].flatMap((name) => sizedUrls(offer.getAttribute(name))))
      .sort((a, b) => b.size - a.size)
      .slice(0, 2);
    const link = element.closest('a')?.href;
    const named = [
      PICTURE_FILE.test(link) && link,
      ...sized.map(({url}) => url),
      ...LAZY.map((name) => element.getAttribute(name)),
    ].filter(Boolean);
    // A lazy image shows a dot until its turn comes.
    return named.length && element.naturalWidth < 2 ? named : [...named, element.currentSrc];
  }

  const style = document.createElement('style');
  style.textContent =
    'img, [data-collectable] {outline: 3px solid #247ba0 !important; outline-offset: -3px; cursor: pointer}' +
    '[data-collected] {outline: 6px solid #70c1b3 !important; outline-offset: -6px}';

  collector.set = (on) => {
    collector.on = on;
    if (!on) return style.remove();
    document.documentElement.append(style);
    for (const element of document.querySelectorAll('body :not(img)')) {
      if (versionsOf(element).length) element.setAttribute('data-collectable', '');
    }
  };

  const absolute = (url) => {
    try {
      return [new URL(url, document.baseURI).href];
    } catch {
      return [];
    }
  };

  addEventListener('click', (event) => {
    if (!collector.on || !event.isTrusted) return;
    // Sites often lay a clear sheet over their pictures.
    const element = document
      .elementsFromPoint(event.clientX, event.clientY)
      .find((under) => versionsOf(under).length);
    if (!element) return;
    event.preventDefault();
    event.stopImmediatePropagation();
    element.setAttribute('data-collected', '');
    const urls = [...new Set(versionsOf(element).flatMap(absolute))];
    window.ReactNativeWebView.postMessage(JSON.stringify({urls}));
  }, true);
}`;

/** The script that turns Collect mode on or off in a page. */
export const collectScript = (on) =>
  `${INSTALL}\nwindow.referenceCollector.set(${Boolean(on)});\ntrue;`;
