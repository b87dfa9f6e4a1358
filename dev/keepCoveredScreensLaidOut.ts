/**
 * On a phone, a screen under another keeps its layout. The browser's navigator gives it
 * `display: none`, where FlashList measures each row as 0 high and therefore mounts all of them.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent =
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
