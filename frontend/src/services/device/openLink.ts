/** In a new tab, where `expo-linking` would replace the app with the page. */
export async function openLink(url: string): Promise<unknown> {
  return window.open(url, '_blank', 'noopener,noreferrer');
}
