import { getFieldTable } from '@abstract/records/fields/fieldTables';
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
import { getText, listPreservedFields } from '@entities/map/lib/recordContent';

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
  copyStartTime: number;
};

/** Returns the origins of both sides, if they are of one space and the older has its base values. */
function findSharedOrigins({ queueEntry, cloudEntry }: Conflict) {
  const [local, cloud] = [queueEntry.origin, cloudEntry.origin];
  if (!local || cloud?.spaceId !== local.spaceId) {
    return null;
  }
  const isCloudOlder = compareVersions(cloud, local) < 0;
  return isCloudOlder && !cloud.baseValues
    ? null
    : { local, cloud, isCloudOlder };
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
 * A common author proves no descent, since it may have discarded its copy in
 * between. This device knows that only of its own versions.
 */
function isFromLocalCopy(record: AnyRecord, device: Device): boolean {
  return (
    record.updatedBy === device.deviceId &&
    Date.parse(record.updatedAt) >= device.copyStartTime
  );
}

function findBaseRecord(conflict: Conflict, device: Device): AnyRecord {
  const { local, cloudEntry, queueEntry } = conflict;
  const { baseVersion, hasUntrackedChanges } = queueEntry;
  const cloud = cloudEntry.record;
  const older = compareVersions(local, cloud) > 0 ? cloud : local;
  const isCloudAncestor =
    [local, baseVersion].some(
      version => version && compareVersions(cloud, version) === 0,
    ) ||
    (older === cloud && isFromLocalCopy(cloud, device));
  if (isCloudAncestor) {
    return older;
  }
  const origins = findSharedOrigins(conflict);
  if (origins?.isCloudOlder) {
    return getBaseRecord(cloud, origins.cloud);
  }
  if (origins || !hasUntrackedChanges) {
    return {
      ...getBaseRecord(local, queueEntry),
      ...findCommittedValues(queueEntry, cloud),
    };
  }
  // The newer side wins each untracked field. Without any known cloud version,
  // an untracked preserved field counts as written on both sides.
  const table = getFieldTable(local);
  const getEmptyValue = (field: string) =>
    table[field]?.isOptional ? null : '';
  const preservedValues = listPreservedFields(local).map(
    field =>
      [
        field,
        (baseVersion && getText(local, field)) || getEmptyValue(field),
      ] as const,
  );
  return {
    ...older,
    ...Object.fromEntries(preservedValues),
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
    committedValues: findCommittedValues(queueEntry, cloudEntry.record),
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
    mayLocalBeStripped ? cloudSide : null,
  );
  const cloud = restoreStrippedFields(
    cloudSide,
    mayCloudBeStripped ? localSide : null,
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
