import { NativeModules } from 'react-native';

// These libraries need their native halves to load. Their JavaScript stays real.
function idleModule(constants = {}) {
  return new Proxy(
    { getConstants: () => constants },
    { get: (module: any, name) => module[name] ?? (() => {}) },
  );
}

NativeModules.RNGestureHandlerModule = idleModule();
NativeModules.KeyboardController = idleModule();
NativeModules.RNCSafeAreaContext = idleModule({
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 360, height: 740 },
    insets: { top: 24, right: 0, bottom: 16, left: 0 },
  },
});
