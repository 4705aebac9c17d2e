import { yieldToEventLoop } from '@shared/lib/yieldToEventLoop';

import { createRequestEncoder } from './createRequestEncoder';
import type { Block, RasterRequest } from './types';

/**
 * Returns a function that sends blocks to one receiver after `initialization`,
 * and resolves to their tiles. A call can use or evict the definitions of the
 * previous one, so its requests follow the last request of that call.
 */
export function createRequestQueue<Tile>(
  sendRequest: (request: RasterRequest) => Promise<Tile[]>,
  initialization: Promise<void>,
) {
  const encodeRequest = createRequestEncoder();
  let lastSending: Promise<unknown> = initialization;

  const sendRequests = async (requestReaders: (() => RasterRequest)[]) => {
    const results = [];
    for (const readRequest of requestReaders) {
      if (results.length > 0) {
        await yieldToEventLoop();
      }
      results.push(sendRequest(readRequest()));
    }
    return results;
  };

  return async (blocks: Block[]): Promise<Tile[]> => {
    // The textures of `blocks` are valid only during this task.
    const requestReaders = encodeRequest(blocks);
    const sending = lastSending.then(() => sendRequests(requestReaders));
    lastSending = sending;
    return (await Promise.all(await sending)).flat();
  };
}
