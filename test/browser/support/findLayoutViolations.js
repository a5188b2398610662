/**
 * Lists the text, controls and drawings of the top view that are clipped,
 * overflow their box or overlap. It runs in the page, so it can use nothing from
 * this module's scope.
 */
export const findLayoutViolations = () => {
  const TOLERANCE = 1;
  const MIN_SCROLL_HEIGHT = 88;
  // Only a word longer than this may wrap in the middle.
  const MAX_UNBROKEN_WORD_LENGTH = 20;
  const AXES = [
    {start: 'left', end: 'right', overflow: 'overflowX'},
    {start: 'top', end: 'bottom', overflow: 'overflowY'},
  ];

  const getName = element =>
    `"${(element.ariaLabel || element.textContent || element.tagName).slice(0, 50)}"`;

  const listTextNodes = element =>
    [...element.childNodes].filter(node => node instanceof Text);

  const isText = element =>
    element instanceof HTMLElement &&
    !element.matches('textarea') &&
    listTextNodes(element).length > 0;

  const isScrollable = (element, axis) =>
    getComputedStyle(element)[axis.overflow] === 'auto';

  /** The ancestors of `element` inside its nearest scroll container on `axis`. */
  const listFixedAncestors = ({parentElement}, axis) =>
    parentElement === null || isScrollable(parentElement, axis)
      ? []
      : [parentElement, ...listFixedAncestors(parentElement, axis)];

  const hasVisibleEdge = (element, axis) => {
    const style = getComputedStyle(element);
    return (
      style[axis.overflow] === 'hidden' ||
      style.backgroundColor !== 'rgba(0, 0, 0, 0)'
    );
  };

  const exceedsBox = (element, ancestor, {start, end}) => {
    const inner = element.getBoundingClientRect();
    const outer = ancestor.getBoundingClientRect();
    return (
      inner[start] < outer[start] - TOLERANCE ||
      inner[end] > outer[end] + TOLERANCE
    );
  };

  const overflowsAncestor = element =>
    AXES.some(axis =>
      listFixedAncestors(element, axis).some(
        ancestor =>
          hasVisibleEdge(ancestor, axis) && exceedsBox(element, ancestor, axis),
      ),
    );

  // Glyphs may be taller than their line, so half a line of overflow is normal.
  const isTruncated = element =>
    element.scrollWidth > element.clientWidth + TOLERANCE ||
    element.scrollHeight >
      element.clientHeight + parseFloat(getComputedStyle(element).fontSize) / 2;

  const listBrokenWords = textNode =>
    [...textNode.data.matchAll(/(?<!\S)[\p{L}\d$][\p{L}\d.,]*/gu)]
      .filter(({0: word, index}) => {
        const range = new Range();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        return (
          word.length <= MAX_UNBROKEN_WORD_LENGTH &&
          range.getClientRects().length > 1
        );
      })
      .map(([word]) => word);

  const findScrollContainer = ({parentElement}) =>
    parentElement === null ||
    AXES.some(axis => isScrollable(parentElement, axis))
      ? parentElement
      : findScrollContainer(parentElement);

  const listOverlaps = textElements => {
    const items = textElements.map(element => ({
      name: getName(element),
      box: element.getBoundingClientRect(),
      container: findScrollContainer(element),
    }));
    const isOverlapping = (first, second) =>
      first.container === second.container &&
      AXES.every(
        ({start, end}) =>
          Math.min(first.box[end], second.box[end]) -
            Math.max(first.box[start], second.box[start]) >
          TOLERANCE,
      );
    return items.flatMap((item, index) =>
      items
        .slice(index + 1)
        .filter(other => isOverlapping(item, other))
        .map(other => `${item.name} overlaps ${other.name}`),
    );
  };

  const view = document.querySelector('[role=dialog]') ?? document.body;
  const elements = [...view.querySelectorAll('*')].filter(element =>
    element.checkVisibility(),
  );
  const texts = elements.filter(isText);
  const selectElements = selector =>
    elements.filter(element => element.matches(selector));

  return [
    ...[...texts, ...selectElements('[role], input, textarea, svg')]
      .filter(overflowsAncestor)
      .map(element => `${getName(element)} overflows its container`),
    ...[...texts, ...selectElements('[inputmode=decimal], [inputmode=numeric]')]
      .filter(isTruncated)
      .map(element => `${getName(element)} is truncated`),
    ...texts
      .flatMap(listTextNodes)
      .flatMap(listBrokenWords)
      .map(word => `"${word}" is broken across lines`),
    ...listOverlaps(texts),
    ...elements
      .filter(element => isScrollable(element, AXES[1]))
      .filter(
        ({clientHeight, scrollHeight}) =>
          clientHeight < Math.min(scrollHeight, MIN_SCROLL_HEIGHT),
      )
      .map(
        ({clientHeight}) => `A scroll container is ${clientHeight} points high`,
      ),
  ];
};
