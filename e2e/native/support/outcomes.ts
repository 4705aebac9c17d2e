/** Returns a native method that rejects. */
export const rejectWith = (message, code?) => () =>
  Promise.reject(Object.assign(new Error(message), { code }));

/** A native method that never answers. */
export const hangCall = () => new Promise(() => {});
