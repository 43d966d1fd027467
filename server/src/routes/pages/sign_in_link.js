// The token is in the fragment, which the server never sees.
const token = new URLSearchParams(location.hash.slice(1)).get('token');
if (token) {
  const button = document.getElementById('open-app');
  const appUrl = new URL(button.href);
  appUrl.searchParams.set('token', token);
  button.href = appUrl.href;
  document.getElementById('complete-link').hidden = false;
  document.getElementById('incomplete-link').hidden = true;
}
// Opening a second link in the same tab changes only the fragment.
addEventListener('hashchange', () => location.reload());
