import { randomInt } from 'node:crypto';

import {
  PAIR_CODE_ALPHABET,
  PAIR_CODE_LENGTH,
  PAIR_CODE_LIFETIME_MS,
} from '@abstract/spaces/pairCode';

import type { CallableHandler } from '../callables/types';
import { runUnitOfWork, type UnitOfWork } from '../database/unitOfWork';
import { assertPairCapacity, joinPairSpace } from './pairSpaces';
import { createEmptySpace } from './spaceDevices';
import { listDeviceSpaces } from './spaceRepository';

async function generateUnusedCode(work: UnitOfWork): Promise<string> {
  const code = Array.from({ length: PAIR_CODE_LENGTH }, () =>
    PAIR_CODE_ALPHABET.charAt(randomInt(PAIR_CODE_ALPHABET.length)),
  ).join('');
  return (await work.get('pairCodes', code)) ? generateUnusedCode(work) : code;
}

export const createPairCode: CallableHandler<'createPairCode'> = (
  dependencies,
  caller,
  device,
) =>
  runUnitOfWork(dependencies, async work => {
    const spaces = await listDeviceSpaces(work, caller, device.deviceId);
    const space =
      spaces.find(({ ownerKind }) => ownerKind === 'pair') ??
      createEmptySpace(work.now);
    assertPairCapacity(space);

    const pairCodeCount = space.pairCodeCount + 1;
    await joinPairSpace(work, { ...space, pairCodeCount }, caller, device);

    const response = {
      code: await generateUnusedCode(work),
      spaceId: space.id,
      expiresAt: new Date(work.now + PAIR_CODE_LIFETIME_MS).toISOString(),
    };
    work.set('pairCodes', response.code, {
      ...response,
      sequenceNumber: pairCodeCount,
      redeemedByDeviceId: null,
    });
    return response;
  });
