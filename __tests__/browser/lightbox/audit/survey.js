/**
 * Runs in the page. Says where things are in the top dark screen; what colour
 * they are is left to the screenshots.
 */
function survey(rootId) {
  const root = document.querySelector(`[data-testid="${rootId}"]`);
  const all = (selector, within = root) => [
    ...within.querySelectorAll(selector),
  ];
  const plain = ({left, top, right, bottom}) => ({left, top, right, bottom});

  /** The part of `rect` that no scroller around `element` hides. */
  function shownPart(element, rect = element.getBoundingClientRect()) {
    const box = plain(rect);
    for (let outer = element; outer; outer = outer.parentElement) {
      if (getComputedStyle(outer).overflow !== 'visible') {
        const {left, top, right, bottom} = outer.getBoundingClientRect();
        box.left = Math.max(box.left, left);
        box.top = Math.max(box.top, top);
        box.right = Math.min(box.right, right);
        box.bottom = Math.min(box.bottom, bottom);
      }
    }
    return box;
  }

  const modal = all('[aria-modal="true"]').at(-1);
  const floating = all('[role="alert"], [role="tooltip"], [aria-modal="true"]');
  const overlaps = (a, b) =>
    a.left < b.right &&
    b.left < a.right &&
    a.top < b.bottom &&
    b.top < a.bottom;

  // Only what is there to be read: whole, enabled, and with nothing over it.
  function ink(kind, element, rect, name) {
    const box = shownPart(element, rect);
    const legible =
      box.right - box.left > 2 &&
      box.bottom - box.top > rect.height * 0.9 &&
      element.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true,
      }) &&
      !element.closest('[aria-disabled="true"], [data-testid="picture"]') &&
      !floating.some(
        (cover) =>
          !cover.contains(element) &&
          overlaps(box, cover.getBoundingClientRect()),
      );
    return legible ? [{kind, name, box}] : [];
  }

  const active = modal ?? root;
  const texts = all('*', active).flatMap((element) => {
    if (element.matches('input, textarea')) {
      const name = element.value || element.placeholder;
      return name
        ? ink('text', element, element.getBoundingClientRect(), name)
        : [];
    }
    return [...element.childNodes]
      .filter(
        (node) => node.nodeType === Node.TEXT_NODE && /\w\w/.test(node.data),
      )
      .flatMap((node) => {
        const range = new Range();
        range.selectNodeContents(node);
        return ink(
          'text',
          element,
          range.getClientRects()[0] ?? new DOMRect(),
          node.data,
        );
      });
  });
  const icons = all(
    'svg[viewBox="0 0 24 24"]:not(:has([fill="transparent"]))',
    active,
  ).flatMap((icon) =>
    ink(
      'icon',
      icon,
      icon.getBoundingClientRect(),
      icon.closest('[aria-label]')?.ariaLabel,
    ),
  );

  return {
    inks: [...texts, ...icons],
    pictures: all(
      '[data-testid="picture"], [data-testid="editor-picture"]',
    ).map((element) => shownPart(element)),
    samples: all('[data-testid="swatch"], [data-testid="thumbnail"]').map(
      (element) => shownPart(element),
    ),
    floating: floating.map((element) => shownPart(element)),
  };
}

module.exports = {survey};
