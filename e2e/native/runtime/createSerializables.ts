import { guardCopiedObject } from './guardCopiedObject';

/**
 * The values that react-native-worklets passes between runtimes. As in its C++
 * code, each reference has a function that builds the value in a given realm.
 */
export function createSerializables(mainGlobal, uiGlobal, reportError) {
  const builders = new WeakMap();
  /** Objects of which each worklet gets a copy of its own. */
  const unretainedCopies = new WeakSet();
  const readValue = (reference, global) => builders.get(reference)(global);
  const createReference = (build, reference = { __serializableRef: true }) => {
    builders.set(reference, build);
    return reference;
  };
  const retainOnUi = (build, isRetained = true) => {
    let uiValue;
    return global =>
      isRetained && global === uiGlobal
        ? (uiValue ??= build(global))
        : build(global);
  };
  const readList = (references, global) =>
    global.Array.from(references, reference => readValue(reference, global));
  const readObject = (properties, global) =>
    global.Object.fromEntries(
      Object.entries(properties).map(([key, reference]) => [
        key,
        readValue(reference, global),
      ]),
    );

  const createConstant = value => createReference(() => value);
  const createObject = (properties, isRetained) =>
    createReference(
      retainOnUi(global => {
        const copy = readObject(properties, global);
        if (isRetained !== true) {
          unretainedCopies.add(copy);
        }
        return copy;
      }, isRetained === true),
    );
  /** A value whose unpacked form is again a reference to it. */
  const createHandle = (unpack, state = {}) => {
    const createHandleReference = () =>
      Object.defineProperty(createReference(build), 'state', { value: state });
    const build = global => unpack(global, createHandleReference(), build);
    return createHandleReference();
  };

  const factories = {
    createSerializableString: createConstant,
    createSerializableNumber: createConstant,
    createSerializableBoolean: createConstant,
    createSerializableUndefined: createConstant,
    createSerializableHostObject: createConstant,
    createSerializableNull: () => createConstant(null),
    createSerializableTurboModuleLike: (_properties, prototype) =>
      createConstant(prototype),
    createSerializableObject(properties, isRetained, source) {
      if (source) {
        guardCopiedObject(source, reportError);
      }
      return createObject(properties, isRetained);
    },
    createSerializableLEGACY: createObject,
    createSerializableArray: (references, isRetained = false) =>
      createReference(
        retainOnUi(global => readList(references, global), isRetained),
      ),
    createSerializableSet: references =>
      createReference(global => new global.Set(readList(references, global))),
    createSerializableMap: (keys, values) =>
      createReference(
        global =>
          new global.Map(
            keys.map((key, index) => readList([key, values[index]], global)),
          ),
      ),
    createSerializableRegExp: (pattern, flags) =>
      createReference(global => new global.RegExp(pattern, flags)),
    createSerializableWorklet: properties =>
      createReference(
        retainOnUi(global => {
          const worklet = readObject(properties, global);
          Object.values(worklet.__closure ?? {})
            .filter(value => unretainedCopies.has(value))
            .forEach(value => guardCopiedObject(value, reportError));
          return global.__valueUnpacker(worklet);
        }),
      ),
    createSerializableNonWorkletFunction: callback =>
      createHandle((global, _reference, build) =>
        global === mainGlobal
          ? callback
          : createReference(
              build,
              global.__remoteFunctionUnpacker(callback.name),
            ),
      ),
    createCustomSerializable: (reference, typeId) =>
      createReference(global =>
        global.__customSerializableUnpacker(
          readValue(reference, global),
          typeId,
        ),
      ),
    createSynchronizable: (value, isFixed) =>
      createHandle(
        (global, reference) =>
          global.__synchronizableUnpacker(reference, isFixed),
        { value, isFixed },
      ),
    createShareable(hostId, initial, _isSync, hostDecorator, guestDecorator) {
      const buildHost = retainOnUi(global =>
        global.__shareableHostUnpacker(
          ...readList([initial, hostDecorator], global),
        ),
      );
      return createHandle((global, reference) =>
        global === uiGlobal
          ? buildHost(global)
          : global.__shareableGuestUnpacker(
              hostId,
              reference,
              readValue(guestDecorator, global),
            ),
      );
    },
  };
  return { factories, readValue };
}
