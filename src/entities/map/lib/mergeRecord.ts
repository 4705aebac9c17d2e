import { getFieldTable } from '@abstract/records/fields/fieldTables';
import {
  omitDefaultValues,
  type Fields,
} from '@abstract/records/fields/fieldValues';
import type { AnyRecord } from '@abstract/records/types';
import { compareVersions } from '@abstract/records/versions';

import { joinTextVersions } from './joinTextVersions';
import {
  getLiveText,
  getText,
  listChangedFields,
  listContentFields,
  listPreservedFields,
} from './recordContent';

/** The value of typed-text or preserved field `field` in one version of a record. */
export type TypedText = { record: AnyRecord; field: string };

type MergeResult = {
  /** Has the version fields of `remote`; the caller writes it as a new version. */
  record: AnyRecord;
  losingTexts: TypedText[];
};

/** Lists the texts that `record` shows and that neither `base` nor `other` has. */
function listUnseenTexts(
  record: AnyRecord,
  base: AnyRecord,
  other: AnyRecord,
): TypedText[] {
  return listPreservedFields(record).flatMap(field => {
    // Recently deleted still shows the title of a deleted map.
    const text = ('title' in record ? getText : getLiveText)(record, field);
    const isSeen = [base, other].some(seen => getText(seen, field) === text);
    return isSeen || text.trim() === '' ? [] : { record, field };
  });
}

/** Returns `null` when the field of `merged` cannot also hold the losing text. */
function joinLosingText(
  base: AnyRecord,
  merged: AnyRecord,
  { record, field }: TypedText,
): string | null {
  const maxLength = getFieldTable(merged)[field]?.maxJoinedLength;
  if (!maxLength || merged.deletedAt) {
    return null;
  }
  const text = joinTextVersions(
    getText(base, field),
    getText(merged, field),
    getText(record, field),
  );
  return text.length <= maxLength ? text : null;
}

function getValueTime(value: unknown, timeProperty: string): number {
  return Number((value as Fields | undefined)?.[timeProperty] ?? 0);
}

/**
 * Merges two versions that descend from `base`. A merge group changed on one
 * side takes that side. Changed on both, it takes the later side, unless
 * `local` changed only `lowPriorityFields` of it. A field with `timeProperty` is
 * dated by its own value. Text typed later than a deletion restores the record,
 * and a field with `maxJoinedLength` keeps both texts.
 */
export function mergeRecord(
  base: AnyRecord,
  local: AnyRecord & Fields,
  remote: AnyRecord & Fields,
  lowPriorityFields: readonly string[] = [],
): MergeResult {
  const table = getFieldTable(remote);
  const getGroup = (name: string) => table[name]?.mergeGroup ?? name;
  const isEdit = (name: string) => !lowPriorityFields.includes(name);
  const later = compareVersions(local, remote) > 0 ? local : remote;
  const isLocalPreferred = (name: string) => {
    const timeProperty = table[name]?.timeProperty;
    return timeProperty
      ? getValueTime(local[name], timeProperty) >
          getValueTime(remote[name], timeProperty)
      : later === local && isEdit(name);
  };

  const remoteGroups = listChangedFields(base, remote).map(getGroup);
  const localGroups = listChangedFields(base, local)
    .filter(
      name => !remoteGroups.includes(getGroup(name)) || isLocalPreferred(name),
    )
    .map(getGroup);
  const record: AnyRecord & Fields = { ...remote };
  for (const name of listContentFields(remote)) {
    if (localGroups.includes(getGroup(name))) {
      record[name] = local[name];
    }
  }

  const unseenTexts = [
    ...listUnseenTexts(local, base, remote).filter(text => isEdit(text.field)),
    ...listUnseenTexts(remote, base, local),
  ];
  if (!later.deletedAt && unseenTexts.some(text => text.record === later)) {
    record.deletedAt = null;
  }
  const losingTexts: TypedText[] = [];
  for (const text of unseenTexts.filter(
    ({ record: source, field }) =>
      getText(source, field) !== getLiveText(record, field),
  )) {
    const joinedText = joinLosingText(base, record, text);
    if (joinedText === null) {
      losingTexts.push(text);
    } else {
      record[text.field] = joinedText;
    }
  }
  return { record: omitDefaultValues(record), losingTexts };
}
