// WebKit's driver has no console access and no preload script, so these run in
// the loaded page. `localStorage` keeps the log across reloads and tabs.

export function startErrorLog() {
  if (location.href === 'about:blank') {
    throw new Error('location.href is still about:blank');
  }
  const logError = (...values) =>
    localStorage.setItem(
      'error-log',
      JSON.stringify([
        ...JSON.parse(localStorage.getItem('error-log') ?? '[]'),
        values.map(String).join(' '),
      ]),
    );
  console.error = logError;
  addEventListener('error', event => logError(event.message));
  addEventListener('unhandledrejection', event => logError(event.reason));
}

export function takeErrorLog() {
  const messages = JSON.parse(localStorage.getItem('error-log') ?? '[]');
  localStorage.removeItem('error-log');
  return messages;
}
