/**
 * In a browser a covered screen gets `display: none`, where a long list measures every row as nothing and loses
 * its place. This keeps the layout, as a phone does, and still leaves the screen undrawn and out of a keyboard's reach.
 */
export function keepHiddenScreensLaidOut(): void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(
    '#root [style*="display: none"] { display: flex !important; content-visibility: hidden; }',
  );
  document.adoptedStyleSheets.push(sheet);
}
