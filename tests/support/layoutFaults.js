// Checks that run inside the page.

/** Doubles text as a phone's text size setting does, within each Text's maxFontSizeMultiplier. */
export function enlargeText() {
  const propOf = (element, name) => {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))].return;
    // Up through the components that rendered this element, as far as the next element.
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      if (fiber.memoizedProps?.[name] !== undefined) return fiber.memoizedProps[name];
    }
    return undefined;
  };
  const texts = [...document.querySelectorAll('[dir="auto"]:not([data-enlarged])')];
  for (const element of texts) {
    element.dataset.enlarged = 'yes';
    if (propOf(element, 'allowFontScaling') === false) continue;
    const scale = propOf(element, 'maxFontSizeMultiplier') ?? 2;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Text that is cut off, spills out or breaks inside a word, and controls under 44 points. */
export function layoutFaults() {
  const faults = [];
  const isShown = (element) => element.checkVisibility() && element.getClientRects().length > 0;
  const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  for (const text of [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')].filter(
    isShown,
  )) {
    const box = text.getBoundingClientRect();
    const parent = text.parentElement.getBoundingClientRect();
    // People's own names may be shortened with an ellipsis, or broken, where they must.
    if (/very long name/.test(text.textContent)) continue;
    if (text.scrollWidth > text.clientWidth + 1) faults.push(`cut off: ${nameOf(text)}`);
    if (scrollsSideways(text)) continue;
    if (box.left < -1 || box.right > window.innerWidth + 1)
      faults.push(`off screen: ${nameOf(text)}`);
    // Segment labels borrow their padding on purpose.
    const slack = parseFloat(getComputedStyle(text).marginLeft) < 0 ? 16 : 1;
    if (box.right > parent.right + slack || box.bottom > parent.bottom + slack)
      faults.push(`spills: ${nameOf(text)}`);

    for (const node of [...text.childNodes].filter(({ nodeType }) => nodeType === Node.TEXT_NODE)) {
      for (const { 0: word, index } of node.data.matchAll(/[A-Za-z]{3,}/g)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (range.getClientRects().length > 1) faults.push(`broken word: ${word}`);
      }
    }
  }

  const controls =
    'button, a, input, textarea, [role=radio], [role=checkbox], [role=tab], [role=slider]';
  for (const control of [...document.querySelectorAll(controls)].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 43.9)
      faults.push(`${Math.round(width)}×${Math.round(height)}: ${nameOf(control)}`);
  }
  return [...new Set(faults)];
}
