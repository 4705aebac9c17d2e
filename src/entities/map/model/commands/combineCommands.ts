import type { RecordChange } from '@abstract/records/types';

import { applyRecordEntries, getChangeEntry } from '../../lib/mapDocument';
import { coalesceChanges } from './recordChanges';
import type { MapCommand } from './types';

/** Runs `commands` in sequence, each on the previous result, as one command. */
export function combineCommands(...commands: MapCommand[]): MapCommand {
  return context => {
    let { document } = context;
    let previousChanges: RecordChange[] = [];
    return coalesceChanges(
      commands.flatMap(command => {
        if (previousChanges.length > 0) {
          document = applyRecordEntries(
            document,
            previousChanges.map(getChangeEntry),
          );
        }
        previousChanges = command({ ...context, document });
        return previousChanges;
      }),
    );
  };
}

/** Runs `commands` that write different records, without linking a tree for each. */
export function mergeCommands(commands: MapCommand[]): MapCommand {
  return context => commands.flatMap(command => command(context));
}
