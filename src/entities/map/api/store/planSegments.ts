import { createId } from '@shared/lib/createId';

import { listContentEntries } from '../../lib/mapDocument';
import { encodeSegments } from './segmentCodec';
import { getRecordKey } from './storedMap';
import type { Row, SegmentLayout, StoredMap } from './types';

/** Bounds the number of small values that opening a map reads. */
const MAX_LOG_COUNT = 64;
const MAX_LOG_SEGMENT_LENGTH = 16_000;
// A snapshot is due when the chunks hold twice what it needs, plus these margins.
const ROW_COUNT_MARGIN = 256;
const CHUNK_COUNT_MARGIN = 64;
/** Spreads the cost of a larger snapshot over proportionally more edits. */
const CHUNK_MARGIN_PER_RECORD = 0.02;

type SegmentPlan = {
  layout: SegmentLayout;
  /** The values of the last segments of `layout`. */
  values: string[];
  logRows: Row[];
};

function removeSupersededRows(rows: Row[]): Row[] {
  const rowsByKey = new Map<string, Row>();
  for (const row of rows) {
    rowsByKey.set(
      row.collection === 'queue' ? `queue/${row.key}` : getRecordKey(row),
      row,
    );
  }
  return [...rowsByKey.values()];
}

function planSnapshot(storedMap: StoredMap): SegmentPlan {
  const rows: Row[] = listContentEntries(storedMap);
  storedMap.queue.forEach((queueEntry, key) =>
    rows.push({ collection: 'queue', key, queueEntry }),
  );
  const values = encodeSegments(rows);
  return {
    layout: {
      generation: createId().slice(0, 8),
      snapshotChunkCount: values.length,
      chunkCount: values.length,
      logCount: 0,
      chunkRowCount: rows.length,
    },
    values,
    logRows: [],
  };
}

/**
 * Stores the rows of a transaction as a log segment; as chunks that also absorb
 * the log, when either is too long; or in a snapshot of the whole map.
 */
export function planSegments(storedMap: StoredMap): SegmentPlan {
  const { manifest, logRows, transaction } = storedMap;
  if (!manifest || transaction.hasRemovals) {
    return planSnapshot(storedMap);
  }
  const { layout, recordCount, unsentCount } = manifest;
  if (
    layout.chunkRowCount > 2 * (recordCount + unsentCount) + ROW_COUNT_MARGIN ||
    layout.chunkCount >
      2 * layout.snapshotChunkCount +
        CHUNK_COUNT_MARGIN +
        recordCount * CHUNK_MARGIN_PER_RECORD
  ) {
    return planSnapshot(storedMap);
  }
  const rows = removeSupersededRows(transaction.rows);
  const logValues = encodeSegments(rows);
  if (
    layout.logCount < MAX_LOG_COUNT &&
    logValues.every(value => value.length <= MAX_LOG_SEGMENT_LENGTH)
  ) {
    return {
      layout: { ...layout, logCount: layout.logCount + logValues.length },
      values: logValues,
      logRows: logRows.concat(rows),
    };
  }
  const chunkRows = removeSupersededRows(logRows.concat(rows));
  const values = logRows.length > 0 ? encodeSegments(chunkRows) : logValues;
  return {
    layout: {
      ...layout,
      chunkCount: layout.chunkCount + values.length,
      logCount: 0,
      chunkRowCount: layout.chunkRowCount + chunkRows.length,
    },
    values,
    logRows: [],
  };
}
