import vm from 'node:vm';

/** The values of `__RUNTIME_KIND`. */
const [JS_THREAD, UI_THREAD] = [1, 2];
/** Bundle Mode gives the worklets package this module ID. */
const WORKLETS_ENTRY = -2;

/**
 * Loads a release bundle into two JavaScript realms, as a phone does. The worklets package's own
 * JavaScript runs in both. Its C++ half, which copies values between them, is stood in for here:
 * a serialised value is a function that builds a fresh copy in a given runtime.
 */
export function startRuntimes(code, reactNative) {
  const script = new vm.Script(code, { filename: 'release bundle' });
  const builders = new WeakMap();
  const remoteFunctions = new WeakMap();
  const sources = new Map();
  const tasks = [];
  const frames = [];

  function serializable(build) {
    const ref = { __serializableRef: true };
    builders.set(ref, build);
    return ref;
  }
  const copyInto = (runtime, ref) => ref && builders.get(ref)(runtime);
  const asIs = (value) => serializable(() => value);
  const ofObject = (fields) =>
    serializable((runtime) =>
      runtime.Object.fromEntries(
        Object.entries(fields).map(([name, ref]) => [name, copyInto(runtime, ref)]),
      ),
    );

  const proxy = {
    createSerializableNull: () => asIs(null),
    createSerializableUndefined: () => asIs(undefined),
    createSerializableBoolean: asIs,
    createSerializableNumber: asIs,
    createSerializableString: asIs,
    createSerializableHostObject: asIs,
    createSerializableObject: ofObject,
    createSerializableArray: (refs) =>
      serializable((runtime) => runtime.Array.from(refs, (ref) => copyInto(runtime, ref))),
    createSerializableImport: (id, name) => serializable((runtime) => runtime.__r(id)[name]),
    createSerializableWorklet: (hash, closure) =>
      serializable((runtime) =>
        runtime.__valueUnpacker({ __workletHash: hash, __closure: copyInto(runtime, closure) }),
      ),
    createSerializableNonWorkletFunction: (original) =>
      serializable((runtime) => {
        const remote = runtime.__remoteFunctionUnpacker(original.name);
        remoteFunctions.set(remote, original);
        return remote;
      }),
    createCustomSerializable: (packed, type) =>
      serializable((runtime) =>
        runtime.__customSerializableUnpacker(copyInto(runtime, packed), type),
      ),
    registerCustomSerializable(determine, pack, unpack) {
      ui.__customSerializationRegistry.push(copyInto(ui, ofObject({ determine, pack, unpack })));
    },
    makeWeakSerializableRef: (ref) => ({ ref }),
    derefWeakSerializableRef: ({ ref }) => ref,
    runOnUISync: (worklet, args) => copyInto(js, copyInto(ui, worklet)(...copyInto(ui, args))),
    scheduleOnUI: (worklets, args) =>
      tasks.push(() => {
        const lists = copyInto(ui, args);
        copyInto(ui, worklets).forEach((worklet, index) => worklet(...lists[index]));
      }),
    scheduleOnRN: (remote, args) =>
      tasks.push(() => remoteFunctions.get(remote)(...copyInto(js, args))),
  };

  /**
   * Defines the bundle's modules and runs none, by hiding `__r` as the native loader does. React
   * Native itself needs a phone, so `loadReactNative` takes the place of its index.
   */
  function load(globals, loadReactNative) {
    const context = vm.createContext({
      setTimeout,
      clearTimeout,
      __workletsModuleProxy: proxy,
      performance,
      ...globals,
    });
    const runtime = vm.runInContext('globalThis.global = globalThis', context);
    const metro = {};
    const intercept = (name, standIn) =>
      Object.defineProperty(context, name, {
        configurable: true,
        get: () => standIn,
        set(value) {
          metro[name] = value;
        },
      });
    intercept('__r', () => {});
    intercept('__d', (factory, id, dependencies) => {
      sources.set(id, String(factory));
      const standIn = (_global, _require, _default, _all, module) => {
        module.exports = loadReactNative();
      };
      metro.__d(
        sources.get(id).includes('get AppRegistry()') ? standIn : factory,
        id,
        dependencies,
      );
    });
    script.runInContext(context);
    Object.defineProperty(context, '__r', { value: metro.__r });
    return runtime;
  }

  const ui = load(
    {
      __RUNTIME_KIND: UI_THREAD,
      __nativeRequestAnimationFrame: (callback) => frames.push(callback),
      __drainMicrotasks: () => {},
      HermesInternal: { enqueueJob: (task) => tasks.push(task) },
    },
    () => {
      throw new Error('React Native cannot be loaded on the UI runtime');
    },
  );
  ui.__r(WORKLETS_ENTRY);
  const js = load(
    { __RUNTIME_KIND: JS_THREAD, queueMicrotask: (task) => tasks.push(task) },
    () => reactNative,
  );

  return {
    js,
    /** An export of the bundle, as the JS thread sees it. */
    imported(name) {
      const [id] = [...sources].find(([, source]) => source.includes(`exports.${name} = `));
      return js.__r(id)[name];
    },
    /** Runs both threads, with a 60 Hz display, until neither has work. Returns the frame count. */
    runToRest() {
      for (let count = 0; ; count++) {
        while (tasks.length > 0) tasks.shift()();
        if (frames.length === 0) return count;
        for (const callback of frames.splice(0)) callback((count * 1000) / 60);
      }
    },
  };
}
