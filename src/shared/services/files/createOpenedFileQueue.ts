import { Linking, Platform } from 'react-native';

type OpenedFile = { uri: string; name: string };

/** On Android, `MainActivity` passes the name of a content URI as its fragment. */
function parseFileUrl(url: string): OpenedFile {
  const [uri = '', fragment] = url.split('#');
  const name = fragment ?? uri.slice(uri.lastIndexOf('/') + 1);
  return { uri, name: decodeURIComponent(name) };
}

/** Holds the files that other apps open in this one until a listener takes them. */
export function createOpenedFileQueue() {
  const pendingFiles: OpenedFile[] = [];
  let activeListener: ((file: OpenedFile) => void) | null = null;
  let hasSubscribed = false;

  const receiveUrl = (url: string | null | undefined) => {
    if (url && /^(?:file|content):/.test(url)) {
      pendingFiles.push(parseFileUrl(url));
    }
    for (const file of activeListener ? pendingFiles.splice(0) : []) {
      activeListener?.(file);
    }
  };

  return {
    subscribe(listener: (file: OpenedFile) => void): () => void {
      activeListener = listener;
      receiveUrl(null);
      if (!hasSubscribed) {
        Linking.addEventListener('url', ({ url }) => receiveUrl(url));
      }
      // iOS keeps the launch URL for the process, and Android has one per activity.
      if (!hasSubscribed || Platform.OS === 'android') {
        void Linking.getInitialURL().then(receiveUrl);
      }
      hasSubscribed = true;
      return () => {
        activeListener = activeListener === listener ? null : activeListener;
      };
    },
  };
}
