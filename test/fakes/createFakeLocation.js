const DEFAULT_FIX = {latitude: 35.68124, longitude: 139.76713, accuracy: 4};

/** Assign to its fields to change its behaviour. `emitFix(fields)` acts as the receiver. */
export function createFakeLocation() {
  const listeners = new Set();
  const location = {
    isPermissionGranted: true,
    isEnabledInSystem: true,
    isWatching: () => listeners.size > 0,
    emitFix(fields) {
      const fix = {...DEFAULT_FIX, timestamp: Date.now(), ...fields};
      listeners.forEach(listener => listener(fix));
    },

    requestPermission: async () => location.isPermissionGranted,
    isServiceEnabled: async () => location.isEnabledInSystem,
    async watchFixes(onFix) {
      if (!location.isPermissionGranted) {
        throw new Error('Not authorized to use location services');
      }
      listeners.add(onFix);
      return () => listeners.delete(onFix);
    },
  };
  return location;
}
