import type { StorageServices } from '../types';
import {
  assembleEdits,
  encodeJournalValues,
  parseJournalValue,
} from './journalCodec';
import type { PendingEdit } from './pendingEdits';

const JOURNAL_PREFIX = 'inksprig-journal/';

const getLockName = (writerId: string) => `journal/${writerId}`;

/** Padded, so that keys sort in numeric order. */
const formatIndex = (index: number) => String(index).padStart(8, '0');

/**
 * Holds the edits whose write an unload may interrupt. It duplicates that
 * write, so its own failures are ignored.
 */
export function createJournal(
  {
    journalStorage: storage,
    tabs,
  }: Pick<StorageServices, 'journalStorage' | 'tabs'>,
  writerId: string,
) {
  const recoveredKeys: string[] = [];
  const writtenKeys = new Set<string>();
  let keysByEdit = new Map<PendingEdit, string[]>();
  let releaseLock: (() => void) | undefined;

  /** The lock tells other tabs that this writer holds edits that its journal lacks. */
  function acquireLock(): void {
    if (!releaseLock) {
      const release = new Promise<void>(resolve => (releaseLock = resolve));
      tabs.runExclusive(getLockName(writerId), () => release).catch(() => {});
    }
  }

  /** A replay would record the writer's sequence, and it would then discard those edits. */
  async function listLockedWriterIds(edits: PendingEdit[]): Promise<string[]> {
    const writerIds = [];
    for (const edit of edits.filter(({ changes }) => changes.length === 0)) {
      if (await tabs.isLockHeld(getLockName(edit.writerId))) {
        writerIds.push(edit.writerId);
      }
    }
    return writerIds;
  }

  function removeKeys(keys: string[]): void {
    keys.forEach(key => writtenKeys.delete(key));
    if (keys.length > 0) {
      storage.removeMany(keys).catch(() => {});
    }
  }

  async function readEdits(): Promise<PendingEdit[]> {
    const keys = (await storage.getAllKeys())
      .filter(key => key.startsWith(JOURNAL_PREFIX))
      .sort();
    const values = keys.length > 0 ? await storage.getMany(keys) : {};
    const entries = keys.map(key => ({
      key,
      items: parseJournalValue(values[key]),
    }));
    const edits = assembleEdits(entries.flatMap(({ items }) => items ?? []));
    const lockedWriterIds = await listLockedWriterIds(edits);
    const isRecoverable = (edit: Pick<PendingEdit, 'writerId'>) =>
      !lockedWriterIds.includes(edit.writerId);
    entries
      .filter(({ items }) => items?.every(isRecoverable))
      .forEach(({ key }) => recoveredKeys.push(key));
    return edits.filter(isRecoverable);
  }

  function writeEdit(edit: PendingEdit): string[] {
    const prefix = `${JOURNAL_PREFIX}${writerId}/${formatIndex(edit.sequence)}/`;
    const entries = Object.fromEntries(
      encodeJournalValues(edit).map((value, index) => [
        prefix + formatIndex(index),
        value,
      ]),
    );
    const keys = Object.keys(entries);
    keys.forEach(key => writtenKeys.add(key));
    // localStorage stops at its quota, part way through the entries. The first
    // stays as evidence of the edit, and the others free quota for later edits.
    storage.setMany(entries).catch(() => {
      acquireLock();
      keysByEdit.delete(edit);
      removeKeys(keys.slice(1));
    });
    return keys;
  }

  /** Makes `edits` the journal of this writer. Skips those that it holds. */
  function writeEdits(edits: PendingEdit[]): void {
    keysByEdit = new Map(
      edits
        .filter(edit => edit.writerId === writerId)
        .sort((first, second) => first.changes.length - second.changes.length)
        .map(edit => [edit, keysByEdit.get(edit) ?? writeEdit(edit)]),
    );
    const currentKeys = new Set([...keysByEdit.values()].flat());
    removeKeys([...writtenKeys].filter(key => !currentKeys.has(key)));
  }

  return {
    /** Returns the edits that earlier writers left, and takes over their keys. */
    recoverEdits: () => readEdits().catch(() => []),
    writeEdits,
    clearEdits(): void {
      writeEdits([]);
      removeKeys(recoveredKeys.splice(0));
      releaseLock?.();
      releaseLock = undefined;
    },
  };
}
