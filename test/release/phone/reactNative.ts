import { SAFE_AREA, WINDOW } from './display';
import { registry, stub } from './stub';

/** What Hermes and React Native set up before the bundle runs. No worklet runs here. */
export const ENGINE = {
  ...{ setTimeout, clearTimeout, setInterval, clearInterval, TextEncoder, atob, btoa },
  requestAnimationFrame: (draw: (time: number) => void) => setTimeout(draw, 16, Date.now()),
  cancelAnimationFrame: clearTimeout,
  nativeLoggingHook: () => undefined,
  HermesInternal: { hasPromise: () => true },
  RN$Bridgeless: true,
  RN$LegacyInterop_UIManager_getConstants: () => ({}),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  __nativeComponentRegistry__hasComponent: () => true,
  // With these two answers, a shared value keeps the value that it began with.
  __workletsModuleProxy: stub({ synchronizableGetBlocking: () => false }),
  __reanimatedModuleProxy: stub({
    getStaticFeatureFlag: (name: string) => name === 'USE_SYNCHRONIZABLE_FOR_MUTABLES',
  }),
};

const DEFAULT_FLAGS = new Proxy({}, { has: () => true, get: () => () => null });

/** React Native's own modules and those of its libraries, with these beside the usual ones. */
export function nativeModules(modules: Record<string, object>): object {
  return registry({
    Appearance: { getColorScheme: () => 'light' },
    AppState: { initialAppState: 'active' },
    DeviceInfo: { Dimensions: { window: WINDOW, screen: WINDOW } },
    EXDevLauncher: null,
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: null,
    NativeReactNativeFeatureFlagsCxx: DEFAULT_FLAGS,
    PlatformConstants: { Version: 36, osVersion: '26.0', reactNativeVersion: { minor: 86 } },
    RNCNetInfo: { getCurrentState: async () => ({ isConnected: true, isInternetReachable: true }) },
    RNCSafeAreaContext: { initialWindowMetrics: SAFE_AREA },
    ...modules,
  });
}
