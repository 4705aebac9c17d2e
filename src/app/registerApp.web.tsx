import { createRoot } from 'react-dom/client';

import { setUpDocument } from '@jobs/setUpDocument.web';

import type { App } from './createApp';

export function registerApp({ RootComponent }: App): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The document has no element with id "root"');
  }
  setUpDocument();
  createRoot(container).render(<RootComponent />);
}
