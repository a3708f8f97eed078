import noop from 'lodash-es/noop';

// Returns null in a build with no Firebase configuration file. Such an iOS
// build does not link Firebase, so loading it throws.
const loadCrashlytics = () => {
  try {
    const {getApps} = require('@react-native-firebase/app');
    return getApps().length > 0
      ? require('@react-native-firebase/crashlytics')
      : null;
  } catch {
    return null;
  }
};

/** Call at startup: getCrashlytics installs the uncaught error handler. */
export const createCrashReporter = () => {
  const sdk = loadCrashlytics();
  if (!sdk) {
    return {setEmployeeId: noop, recordError: noop};
  }
  const crashlytics = sdk.getCrashlytics();

  return {
    setEmployeeId: employeeId => {
      // A failure of the reporter itself cannot be reported.
      sdk.setUserId(crashlytics, employeeId ?? '').catch(noop);
    },
    // Crashlytics ignores values that are not Error instances.
    recordError: error =>
      sdk.recordError(
        crashlytics,
        error instanceof Error
          ? error
          : new Error(error?.message ?? String(error)),
      ),
  };
};
