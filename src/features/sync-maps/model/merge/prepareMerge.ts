import {
  areValuesEqual,
  type Fields,
} from '@abstract/records/fields/fieldValues';
import type { AnyRecord } from '@abstract/records/types';
import {
  compareVersions,
  RECORD_SCHEMA_VERSION,
} from '@abstract/records/versions';
import { getBaseRecord } from '@entities/map/api/edits/queueEntries';
import type { QueueEntry } from '@entities/map/api/store/types';
import { getText, listTextFields } from '@entities/map/lib/recordContent';

import type { CloudEntry } from '../../api/types';
import { restoreStrippedFields } from './restoreStrippedFields';

export type Conflict = {
  local: AnyRecord;
  cloudEntry: CloudEntry;
  queueEntry: QueueEntry;
};

type Device = {
  deviceId: string;
  /** The schema under which the device downloaded `local`. */
  schemaVersion: number | undefined;
  /** The device that added the map to the space, if known. */
  firstUploaderId: string | undefined;
};

/** Returns the origins of both sides, if both come from one other space. */
function findSharedOrigins({ queueEntry, cloudEntry }: Conflict) {
  const [local, cloud] = [queueEntry.origin, cloudEntry.origin];
  return local && cloud?.spaceId === local.spaceId ? { local, cloud } : null;
}

/** True unless both sides are known to hold every field of this schema. */
function canLackFields(conflict: Conflict, device: Device): boolean {
  const origins = findSharedOrigins(conflict);
  const sources = conflict.queueEntry.hasUntrackedChanges
    ? [origins?.local, origins?.cloud]
    : [device];
  return sources.some(
    source => source?.schemaVersion !== RECORD_SCHEMA_VERSION,
  );
}

/** Returns the values that an unconfirmed commit of this device put in `cloud`. */
function findCommittedValues(
  { sentValues = [] }: QueueEntry,
  cloud: Fields,
): Fields {
  return Object.fromEntries(
    sentValues
      .flatMap(values => Object.entries(values))
      .filter(([name, value]) => areValuesEqual(value, cloud[name] ?? null)),
  );
}

/**
 * True when the author of a newer cloud version may have discarded its copy from
 * the space of `local`. Only the first uploader is known to have brought a copy.
 */
function canBeFromOtherCopy(
  { local, cloudEntry: { record: cloud }, queueEntry }: Conflict,
  { firstUploaderId = cloud.updatedBy }: Device,
): boolean {
  return (
    !!queueEntry.origin &&
    cloud.updatedBy !== firstUploaderId &&
    compareVersions(cloud, local) > 0
  );
}

function findBaseRecord(conflict: Conflict, device: Device): AnyRecord {
  const { local, cloudEntry, queueEntry } = conflict;
  const { baseVersion, hasUntrackedChanges } = queueEntry;
  const cloud = cloudEntry.record;
  const older = compareVersions(local, cloud) > 0 ? cloud : local;
  // Each version that a device writes to one copy descends from its earlier ones.
  const isOlderAncestor =
    (local.updatedBy === cloud.updatedBy &&
      !canBeFromOtherCopy(conflict, device)) ||
    (older === cloud && cloud.updatedBy === device.deviceId) ||
    (baseVersion && compareVersions(cloud, baseVersion) === 0);
  if (isOlderAncestor) {
    return older;
  }
  const origins = findSharedOrigins(conflict);
  if (origins && compareVersions(origins.cloud, origins.local) < 0) {
    return getBaseRecord(cloud, origins.cloud);
  }
  if (origins || !hasUntrackedChanges) {
    return {
      ...getBaseRecord(local, queueEntry),
      ...findCommittedValues(queueEntry, cloud),
    };
  }
  // The newer side wins each untracked field. Without any known cloud version,
  // an untracked text counts as typed on both sides.
  const texts = listTextFields(local).map(
    field => [field, baseVersion ? getText(local, field) : ''] as const,
  );
  return {
    ...older,
    ...Object.fromEntries(texts),
    ...cloudEntry.origin?.baseValues,
    ...queueEntry.baseValues,
  };
}

/** Returns the arguments of `mergeRecord` for a queued record and its cloud copy. */
export function prepareMerge(conflict: Conflict, device: Device) {
  const { cloudEntry, queueEntry } = conflict;
  const localSide = {
    record: conflict.local,
    baseValues: queueEntry.baseValues,
  };
  const cloudSide = {
    record: cloudEntry.record,
    baseValues: cloudEntry.origin?.baseValues,
  };
  const mayLocalBeStripped = canLackFields(conflict, device);
  // The rules keep an older schema from replacing a known cloud version.
  const mayCloudBeStripped = mayLocalBeStripped && !queueEntry.baseVersion;
  const local = restoreStrippedFields(
    localSide,
    mayLocalBeStripped ? cloudSide : localSide,
  );
  const cloud = restoreStrippedFields(
    cloudSide,
    mayCloudBeStripped ? localSide : cloudSide,
  );
  const base = findBaseRecord(
    {
      queueEntry,
      local: local.record,
      cloudEntry: { ...cloudEntry, record: cloud.record } as CloudEntry,
    },
    device,
  );
  return {
    base: { ...base, ...local.basePatch, ...cloud.basePatch },
    local: local.record,
    remote: cloud.record,
  };
}
