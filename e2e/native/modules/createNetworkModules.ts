import { randomUUID } from 'node:crypto';

import { DEVELOPMENT_PROJECT_ID } from '../../../dev/functions/src/constants';
import { emulators } from '../../../firebase.dev.json';
import { ignoreCall } from './ignoreCall';

/** Returns the emulator's URL for a Firebase `url`, and throws for any other. */
function getEmulatorUrl(url) {
  const { host, pathname, search } = new URL(url);
  const region = host.split(`-${DEVELOPMENT_PROJECT_ID}`)[0];
  const portAndPath = {
    'firestore.googleapis.com': emulators.firestore.port,
    'identitytoolkit.googleapis.com': `${emulators.auth.port}/${host}`,
    'securetoken.googleapis.com': `${emulators.auth.port}/${host}`,
    [`${region}-${DEVELOPMENT_PROJECT_ID}.cloudfunctions.net`]: `${emulators.functions.port}/${DEVELOPMENT_PROJECT_ID}/${region}`,
  }[host];
  if (!portAndPath) {
    throw new Error(`No emulator serves host ${host}`);
  }
  return `http://127.0.0.1:${portAndPath}${pathname}${search}`;
}

/** HTTP. A request fails unless `device.allowRequest` resolves to true for it. */
export function createNetworkModules(device) {
  const blobTexts = new Map();
  const controllers = new Map();
  let nextRequestId = 1;

  const sendRequest = async (requestId, request) => {
    const { url, method, headers, data, responseType } = request;
    const { emitDeviceEvent, terminationSignal } = device.appProcess;
    const emitEvent = (name, ...args) =>
      emitDeviceEvent(name, [requestId, ...args]);
    const controller = new AbortController();
    controllers.set(requestId, controller);
    try {
      if (!(await device.allowRequest(request))) {
        throw new Error('The network is unreachable');
      }
      const response = await fetch(getEmulatorUrl(url), {
        method,
        // The Firestore emulator closes its sockets, so a reused one fails.
        headers: [...new Headers(headers), ['connection', 'close']],
        body: data.string || undefined,
        redirect: 'error',
        signal: AbortSignal.any([controller.signal, terminationSignal]),
      });
      emitEvent(
        'didReceiveNetworkResponse',
        response.status,
        Object.fromEntries(response.headers),
      );
      if (responseType === 'blob') {
        const blobId = randomUUID();
        blobTexts.set(blobId, await response.text());
        emitEvent('didReceiveNetworkData', { blobId, offset: 0, size: 1 });
      } else {
        const stream = response.body.pipeThrough(new TextDecoderStream());
        for await (const text of stream) {
          emitEvent('didReceiveNetworkIncrementalData', text, 0, -1);
        }
      }
      emitEvent('didCompleteNetworkResponse', null, false);
    } catch (error) {
      emitEvent('didCompleteNetworkResponse', error.message, false);
    }
  };

  const sendFromIos = (request, onCreate) => {
    onCreate(nextRequestId);
    sendRequest(nextRequestId++, request);
  };
  const sendFromAndroid = (method, url, id, headers, data, responseType) =>
    void sendRequest(id, { method, url, headers, data, responseType });

  return {
    Networking: {
      sendRequest: device.platform === 'ios' ? sendFromIos : sendFromAndroid,
      abortRequest: requestId => controllers.get(requestId)?.abort(),
    },
    BlobModule: {
      addNetworkingHandler: ignoreCall,
      createFromParts: ignoreCall,
    },
    FileReaderModule: {
      readAsText: async ({ blobId }) => blobTexts.get(blobId),
    },
  };
}
