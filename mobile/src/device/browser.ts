import { openBrowserAsync } from 'expo-web-browser';

/**
 * Card details go into the system's browser, unseen by the app.
 * Ends as the page opens on Android, and as it closes on iOS.
 */
export async function openInBrowser(url: string): Promise<void> {
  // By default Android gives the page a task of its own, which survives a trip to fetch the bank's code.
  await openBrowserAsync(url);
}
