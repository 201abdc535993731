// Each of these runs in the page.

/** The app's navigation, which has no addresses, found through React's own link from an element to its tree. */
const findNavigation = () => {
  const tab = document.querySelector('[role=tab]');
  let fiber = tab[Object.keys(tab).find((key) => key.startsWith('__reactFiber'))];
  while (!fiber.memoizedProps?.value?.getRootState) fiber = fiber.return;
  return fiber.memoizedProps.value;
};

/** Every text, name for screen readers and hint on show, a paper's too. */
const readTexts = () => {
  const isShown = (element) => element.checkVisibility({ visibilityProperty: true });
  const shown = [...document.body.querySelectorAll('*')].filter(isShown);
  const onPaper = shown
    .filter(({ srcdoc }) => srcdoc)
    .flatMap(({ srcdoc }) => [...new DOMParser().parseFromString(srcdoc, 'text/html').querySelectorAll('title, body :not(style)')]);
  const texts = [...shown, ...onPaper].flatMap((element) => [
    ...[...element.childNodes].filter(({ nodeType }) => nodeType === Node.TEXT_NODE).map(({ data }) => data),
    ...['aria-label', 'aria-valuetext', 'placeholder', 'alt', 'title', 'data-head'].map((name) => element.getAttribute(name)),
    element.matches('textarea') && element.value,
  ]);
  return [...new Set(texts.filter((text) => text && text.trim()))];
};

/** How much of the longest scrolling part is out of view. */
const measureOverflow = () => {
  const scrolls = (element) => element.checkVisibility() && /auto|scroll/.test(getComputedStyle(element).overflowY);
  return Math.max(0, ...[...document.querySelectorAll('div')].filter(scrolls).map((each) => each.scrollHeight - each.clientHeight));
};

/** [{ fault, text }] for each text that is shortened, runs off the screen, or has a word broken over two lines. */
const findCutOff = () => {
  const rectsOf = (node, start, end) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  };
  const faultOf = (node) => {
    const box = node.parentElement.closest(':not(span)');
    // What has no room at all is there for screen readers.
    if (box.clientWidth <= 1) return false;
    const overflows = box.scrollWidth > box.clientWidth || box.scrollHeight > box.clientHeight + 4;
    if (overflows && getComputedStyle(box).overflow !== 'visible') return 'shortened';
    const words = [...node.data.matchAll(/\p{L}+/gu)].map(({ 0: word, index }) =>
      rectsOf(node, index + Math.min(1, word.length - 1), index + word.length)
    );
    if (words.flat().some(({ left, right }) => left < -1 || right > window.innerWidth + 1)) return 'off the screen';
    return words.some((rects) => rects.some(({ top }) => top > rects[0].top + 4)) && 'word broken';
  };
  const pen = document.createElement('canvas').getContext('2d');
  const hidesHint = (input) => {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    pen.font = font;
    return pen.measureText(input.placeholder).width > input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
  };
  const shown = [...document.body.querySelectorAll('*')].filter((each) => each.checkVisibility({ visibilityProperty: true, opacityProperty: true }));
  const nodes = shown.flatMap(({ childNodes }) => [...childNodes]).filter(({ nodeType }) => nodeType === Node.TEXT_NODE);
  return [
    ...nodes.map((node) => ({ fault: faultOf(node), text: node.parentElement.closest(':not(span)').textContent })),
    ...shown
      .filter((each) => each.matches('input[placeholder]'))
      .map((input) => ({ fault: hidesHint(input) && 'hint shortened', text: input.placeholder })),
  ].filter(({ fault }) => fault);
};

module.exports = { findCutOff, findNavigation, measureOverflow, readTexts };
