import { createEmitter } from '@shared/lib/createEmitter';

import type { UpdateService, UpdateStatus } from './types';

/** The entry script's name has a hash of the whole build. */
async function isBuildReplaced(): Promise<boolean> {
  const entryPath = document
    .querySelector('script[type="module"][src]')
    ?.getAttribute('src');
  const response = await fetch(location.pathname, { cache: 'no-store' });
  return response.ok && !(await response.text()).includes(entryPath ?? '');
}

export function createUpdateService(): UpdateService {
  // Absent in some private windows.
  const serviceWorker = navigator.serviceWorker as
    ServiceWorkerContainer | undefined;
  const { emit, subscribe } = createEmitter<UpdateStatus>();
  let status: UpdateStatus = 'current';
  let registration: ServiceWorkerRegistration | undefined;

  const reportWaitingWorker = () => {
    if (registration?.waiting && status === 'current') {
      emit((status = 'available'));
    }
  };
  const watchInstallation = () =>
    registration?.installing?.addEventListener(
      'statechange',
      reportWaitingWorker,
    );

  void serviceWorker?.ready.then(readyRegistration => {
    registration = readyRegistration;
    registration.addEventListener('updatefound', watchInstallation);
    watchInstallation();
    reportWaitingWorker();
  });
  // A browser checks only on navigation, and a tab can stay open for weeks.
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible' && navigator.onLine) {
      registration?.update().catch(() => {});
    }
  });
  // Vite sends this event for every `import()` that fails.
  window.addEventListener('vite:preloadError', () => {
    isBuildReplaced().then(
      isReplaced => isReplaced && emit((status = 'required')),
      () => {},
    );
  });

  return {
    getStatus: () => status,
    subscribe,
    applyUpdate() {
      const worker = registration?.waiting;
      if (worker) {
        worker.addEventListener('statechange', () => location.reload(), {
          once: true,
        });
        worker.postMessage({ type: 'SKIP_WAITING' });
      } else {
        location.reload();
      }
    },
  };
}
