/** Returns the page's URL and removes its sign-in token, which a reload must not submit again. */
export function takeLaunchUrl(): string {
  const launchUrl = window.location.href;
  const url = new URL(launchUrl);
  url.searchParams.delete('token');
  window.history.replaceState(null, '', url);
  return launchUrl;
}
