import { openBrowserAsync } from 'expo-web-browser';

/** Card details go into the system's browser, where the app cannot see them. */
export async function openInBrowser(url: string): Promise<void> {
  // Without a task of its own in Recents, Android closes the page when the user leaves to fetch their bank's code.
  await openBrowserAsync(url, { showInRecents: true });
}
