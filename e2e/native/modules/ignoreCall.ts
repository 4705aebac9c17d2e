/** The double of a native method whose effect no test observes. */
export function ignoreCall() {}
