/** Worklets recognizes a JSI host object by `in`, and shares it uncopied. */
export function createHostObject(properties) {
  return new Proxy(properties, { has: () => true });
}
