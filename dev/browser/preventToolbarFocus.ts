/** Keeps a field focused during a click on a keyboard toolbar, as a tap does on a phone. */
export function preventToolbarFocus(): void {
  document.addEventListener('mousedown', (event) => {
    const isInToolbar = event.target instanceof Element && event.target.closest('[role=toolbar]');
    if (isInToolbar) event.preventDefault();
  });
}
