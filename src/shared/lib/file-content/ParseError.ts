export type ParseFailureReason =
  | 'corrupt'
  | 'empty'
  | 'encoding'
  | 'encodingDeclaration'
  | 'encrypted'
  | 'newerVersion'
  | 'nodeCountLimit'
  | 'nodeDepthLimit'
  | 'sizeLimit'
  | 'unsupportedFormat';

/** The position of a fault in the input, as far as it is known. */
export type FaultLocation = {
  entryName?: string;
  lineNumber?: number;
  fieldPath?: string;
};

export class ParseError extends Error {
  readonly reason: ParseFailureReason;
  readonly location: FaultLocation;

  constructor(
    reason: ParseFailureReason,
    message: string,
    location: FaultLocation = {},
  ) {
    super(message);
    this.name = 'ParseError';
    this.reason = reason;
    this.location = location;
  }
}

/** Runs a library's decoder and converts its errors to `ParseError`. */
export function runDecoder<Result>(
  reason: ParseFailureReason,
  decode: () => Result,
): Result {
  try {
    return decode();
  } catch (error) {
    throw error instanceof ParseError
      ? error
      : new ParseError(reason, String(error));
  }
}
