/** `schemaVersion` of a JSON export and of a backup's manifest. */
export const SCHEMA_VERSION = 1;

/** The first entry of a backup archive, which identifies it as one. */
export const BACKUP_MANIFEST_NAME = 'inksprig-backup.json';

export const MAX_IMPORT_MEGABYTE_COUNT = 50;
/** Applies to a file and to each unzipped entry, except in a backup. */
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTE_COUNT * 1024 * 1024;
