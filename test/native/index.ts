// Plays the native side under Expo's own JavaScript. Import it before any of those libraries.
import { Platform } from 'react-native';

import { moveApp } from './app';
import { FakeBrowser } from './browser';
import { FakeDocumentPicker, FakeSharing } from './documents';
import { FakeLocation } from './location';
import { fakeImageManipulator, FakeImagePicker } from './photos';
import { FakeAuthentication, fakeCrypto, FakeKeychain } from './security';
import { FakeTasks } from './tasks';

// Its library listens once, as it loads.
const tasks = new FakeTasks();

/** The modules, by the names under which their libraries look for them. */
class NativeSide {
  ExpoBackgroundTask = tasks;
  ExpoCrypto = fakeCrypto;
  ExpoDocumentPicker = new FakeDocumentPicker();
  ExpoImageManipulator = fakeImageManipulator;
  ExpoLocalAuthentication = new FakeAuthentication();
  ExpoLocation = new FakeLocation(Platform.OS);
  ExponentImagePicker = new FakeImagePicker();
  ExpoSecureStore = new FakeKeychain();
  ExpoSharing = new FakeSharing();
  ExpoTaskManager = tasks;
  ExpoWebBrowser = new FakeBrowser();
}

/** Each test gets a new phone. */
export const native = new NativeSide();

beforeEach(() => {
  Object.assign(native, new NativeSide());
  moveApp('active');
});

const core = jest.requireMock('expo-modules-core');
const { requireNativeModule } = core;

core.requireNativeModule = (name: keyof NativeSide | 'ExpoGo'): unknown => {
  if (name === 'ExpoGo') throw new Error('This is a build of our own');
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
