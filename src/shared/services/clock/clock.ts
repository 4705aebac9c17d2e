export type Clock = {
  /** Returns the current time in milliseconds since the Unix epoch. */
  getTime: () => number;
};

export const systemClock: Clock = { getTime: () => Date.now() };
