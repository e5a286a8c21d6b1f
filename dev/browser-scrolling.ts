/** A browser scrolls a view with `overflow: hidden` to reveal a focused field. A phone never does. */
export function preventClippedViewScrolling(): void {
  function resetScrollOffset({ target }: Event): void {
    if (target instanceof HTMLElement && getComputedStyle(target).overflowY === 'hidden') {
      target.scrollTop = 0;
    }
  }
  document.addEventListener('scroll', resetScrollOffset, { capture: true });
}
