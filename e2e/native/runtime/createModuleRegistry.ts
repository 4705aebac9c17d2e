import { ignoreCall } from '../modules/ignoreCall';
import { copyToRealm } from './createHermesGlobal';
import { createHostObject } from './createHostObject';

const DEFAULT_MEMBERS = {
  getConstants: () => ({}),
  addListener: ignoreCall,
  removeListeners: ignoreCall,
  then: undefined,
  __esModule: undefined,
};

/**
 * Returns `nativeModuleProxy`, through which the bundle reaches `doubles`. A
 * double is read at each call, so a test can replace a method at any time.
 */
export function createModuleRegistry(doubles, global, eventLoop, reportError) {
  const throwMissingDouble = description => {
    const message = `${description} has no test double. Add it in e2e/native/modules, following the library's Native*.ts spec. Use null for a module that a release build lacks.`;
    reportError(message);
    throw new global.Error(message);
  };

  const convertResult = result =>
    result instanceof Promise
      ? new global.Promise((resolve, reject) => {
          result.then(
            value =>
              eventLoop.scheduleTask(() => resolve(copyToRealm(global, value))),
            ({ message, code }) =>
              eventLoop.scheduleTask(() =>
                reject(Object.assign(new global.Error(message), { code })),
              ),
          );
        })
      : copyToRealm(global, result);

  const readMember = (moduleName, key) => {
    const getMembers = () => ({ ...DEFAULT_MEMBERS, ...doubles[moduleName] });
    if (typeof key === 'string' && !(key in getMembers())) {
      return () => throwMissingDouble(`Native method ${moduleName}.${key}`);
    }
    return typeof getMembers()[key] === 'function'
      ? (...args) => convertResult(getMembers()[key](...args))
      : getMembers()[key];
  };

  return new Proxy(doubles, {
    get(_doubles, moduleName: string) {
      if (!(moduleName in doubles)) {
        throwMissingDouble(`Native module ${moduleName}`);
      }
      return (
        doubles[moduleName] &&
        createHostObject(
          new Proxy({}, { get: (_module, key) => readMember(moduleName, key) }),
        )
      );
    },
  });
}
