// Plays the native side under Expo's own JavaScript. Import it before any of those libraries.
import { Platform } from 'react-native';

import { FakeLocation } from './location';

interface NativeSide {
  ExpoLocation: FakeLocation;
}

function newPhone(platform: string): NativeSide {
  return { ExpoLocation: new FakeLocation(platform) };
}

/** By the names under which the libraries look for them. Each test gets a new phone. */
export const native = newPhone(Platform.OS);

beforeEach(() => void Object.assign(native, newPhone(Platform.OS)));

const core = jest.requireMock('expo-modules-core');
const { requireNativeModule } = core;

core.requireNativeModule = (name: keyof NativeSide): unknown => {
  if (!(name in native)) return requireNativeModule(name);

  // A library keeps the module that it was given, so that must lead to the present test's.
  return new Proxy(
    {},
    {
      get(_, key) {
        const member = Reflect.get(native[name], key);

        return typeof member === 'function' ? member.bind(native[name]) : member;
      },
    },
  );
};
