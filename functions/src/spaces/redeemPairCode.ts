import { isValidPairCode, normalizePairCode } from '@abstract/spaces/pairCode';

import { CallableError } from '../callables/CallableError';
import type { CallableHandler } from '../callables/types';
import type { PairCode } from '../database/types';
import { runUnitOfWork, type UnitOfWork } from '../database/unitOfWork';
import { assertPairCapacity, joinPairSpace } from './pairSpaces';
import { findDevice } from './spaceDevices';

async function getPairCode(work: UnitOfWork, input: string): Promise<PairCode> {
  const code = normalizePairCode(input);
  const pairCode = isValidPairCode(code) && (await work.get('pairCodes', code));
  if (!pairCode) {
    throw new CallableError('codeNotFound', 'code does not exist');
  }
  return pairCode;
}

export const redeemPairCode: CallableHandler<'redeemPairCode'> = (
  dependencies,
  caller,
  { code, ...device },
) =>
  runUnitOfWork(dependencies, async work => {
    const pairCode = await getPairCode(work, code);
    const space = await work.get('spaces', pairCode.spaceId);

    const linkedDevice = space && findDevice(space, device.deviceId);
    if (linkedDevice) {
      const isRetry =
        pairCode.redeemedByDeviceId === linkedDevice.id &&
        linkedDevice.ownerKey === caller.ownerKey;
      if (isRetry) {
        return { spaceId: space.id };
      }
      throw new CallableError(
        'ownCode',
        `deviceId ${device.deviceId} is already in the code's space`,
      );
    }

    if (!space || work.now >= Date.parse(pairCode.expiresAt)) {
      throw new CallableError('codeExpired', 'code has expired');
    }
    // Checked before single use, so that a third device learns the real cause.
    assertPairCapacity(space);
    if (pairCode.redeemedByDeviceId !== null) {
      throw new CallableError('codeUsed', 'code was already redeemed');
    }
    if (pairCode.sequenceNumber !== space.pairCodeCount) {
      throw new CallableError('codeExpired', 'code was superseded');
    }

    await joinPairSpace(work, space, caller, device);
    work.set('pairCodes', pairCode.code, {
      ...pairCode,
      redeemedByDeviceId: device.deviceId,
    });
    return { spaceId: space.id };
  });
