import { FakeModule } from '../../native/module';

/** Worklets refuse Node's objects, and know a native one by its claim to have every key. */
export function native<Value extends object>(value: Value): Value {
  return new Proxy(value, { has: () => true });
}

/** A native module with the given members. Any other method or class is there too, and idle. */
export function stub<Members extends object>(members: Members): Members {
  return new Proxy(members, {
    get(target, key) {
      if (key in target || typeof key === 'symbol') return Reflect.get(target, key);
      if (key === 'getConstants') return () => native(target);
      if (/^[A-Z][a-z]/.test(key)) return FakeModule;

      // Constants, and what marks a promise or an ES module, must not seem to be there.
      return /^(then$|[A-Z_])/.test(key) ? undefined : async () => null;
    },
  });
}

/** Gives each module by its name, and an empty one for any other. Null says that there is none. */
export function registry(modules: Record<string, object | null>): object {
  return new Proxy(modules, {
    get: (_, name: string) => (modules[name] === null ? null : stub(modules[name] ?? {})),
  });
}
