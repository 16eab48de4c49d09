// These functions run in the page, so they cannot refer to anything outside their own bodies.

/** Returns the names of visible controls that are smaller than 48 × 48 dp. */
export function findSmallTargets(): string[] {
  const selector =
    'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter(
      control =>
        control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < 48
    )
    .map(control => control.ariaLabel ?? control.innerText);
}

/** Returns the visible words that wrap onto a second line. */
export function findBrokenWords(): string[] {
  const brokenWords: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    for (const match of walker.currentNode.textContent!.matchAll(/\p{L}+/gu)) {
      const [word] = match;
      range.setStart(walker.currentNode, match.index);
      range.setEnd(walker.currentNode, match.index + word.length);
      if (range.getClientRects().length > 1) {
        brokenWords.push(word);
      }
    }
  }
  return brokenWords;
}
