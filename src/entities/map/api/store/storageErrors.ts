export const FORMAT_VERSION = 2;

export class UnreadableValueError extends Error {
  constructor(key: string) {
    super(`value of storage key ${key} is missing or malformed`);
    this.name = 'UnreadableValueError';
  }
}

export class NewerFormatError extends Error {
  constructor(storedVersion: string) {
    super(
      `stored format version ${storedVersion} exceeds FORMAT_VERSION ${FORMAT_VERSION}`,
    );
    this.name = 'NewerFormatError';
  }
}

export function assertKnownFormat(storedVersion?: string | null): void {
  if (storedVersion && Number(storedVersion) > FORMAT_VERSION) {
    throw new NewerFormatError(storedVersion);
  }
}
