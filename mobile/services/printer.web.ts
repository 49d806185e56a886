/** Opens the page in its own tab; expo-print would print the app itself. The page's CSS sets the paper. */
export async function printPage(loadHtml: () => Promise<string>): Promise<void> {
  // Before the wait, while the browser still counts this as the person's own tap.
  const tab = window.open();
  if (!tab) throw new Error('The browser blocked the labels. Allow pop-ups for this site, then try again.');
  try {
    tab.document.write(await loadHtml());
    tab.document.close();
  } catch (error) {
    tab.close();
    throw error;
  }
  // From here, as the security policy lets the page run no script of its own.
  setTimeout(() => tab.print());
}
