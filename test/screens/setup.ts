import { configure } from '@testing-library/react-native';

// Nothing is timed, and a screen may first have to be compiled. It ends just before its test would.
configure({ asyncUtilTimeout: 150_000 });

// The app runs on real timers and sockets, so its updates rightly come outside `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// Metro sets this when it bundles.
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

// expo-router's test tools swap in a mock that lacks what the bottom sheet needs.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Nothing is laid out here, and a list with no size would draw no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = { x: 0, y: 0, width: 390, height: 844 };

  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screen,
    measureFirstChildLayout: () => screen,
    measureItemLayout: () => ({ ...screen, height: 80 }),
  };
});

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

// Beside Node's Buffer, which no phone has, it would take Expo's UTF-8 decoder for Node's own.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;

  Object.assign(globalThis, { Buffer: undefined });
  const library: unknown = jest.requireActual('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer });

  return library;
});
