/** Returns members, with fallback as every method that members lacks. */
export function createStub(
  members: object = {},
  fallback: () => unknown = () => undefined
): object {
  return new Proxy(members, {
    get: (target, name) => (name in target ? Reflect.get(target, name) : fallback),
  });
}
