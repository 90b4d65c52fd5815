/** Scrolls every scrolling view of the visible screen to its `top` or its `end`. */
export function scrollScreen(page, edge) {
  return page.evaluate(isTop => {
    const views = document.querySelectorAll('div:not([aria-hidden="true"] *)');
    for (const view of views) {
      if (getComputedStyle(view).overflowY === 'auto') {
        view.scrollTop = isTop ? 0 : view.scrollHeight;
      }
    }
  }, edge === 'top');
}

/**
 * Returns the words of the visible screen that a line break splits or that cross its right edge.
 * Addresses and compounds may break; maps, chip rows and ellipses may cut text.
 */
export function listClippedWords(page) {
  return page.evaluate(() => {
    const clippedWords = [];
    const canCutText = element => {
      const {overflowX, textOverflow} = getComputedStyle(element);
      return (
        overflowX === 'auto' ||
        textOverflow === 'ellipsis' ||
        element.role === 'group' ||
        (element.parentElement !== null && canCutText(element.parentElement))
      );
    };
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    const range = document.createRange();
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (node.parentElement.closest('[aria-hidden="true"]')) {
        continue;
      }
      for (const {0: word, index} of node.data.matchAll(/\S+/g)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = [...range.getClientRects()].map(({top}) => top);
        const isSplit = new Set(lineTops).size > 1 && !/[@/-]/.test(word);
        const isOutside =
          range.getBoundingClientRect().right > window.innerWidth &&
          !canCutText(node.parentElement);
        if (isSplit || isOutside) {
          clippedWords.push(word);
        }
      }
    }
    return clippedWords;
  });
}
