import type { CrashReporter } from "@/services/services";
import { redactError } from "./redactError";

type CrashlyticsModule = typeof import("@react-native-firebase/crashlytics");

const DISABLED_REPORTER: CrashReporter = { reportError: () => undefined };

function startCrashlytics(): CrashReporter {
  // Loaded on demand: a build without the Firebase files does not link the native module.
  const crashlyticsModule: CrashlyticsModule = require("@react-native-firebase/crashlytics");
  const crashlytics = crashlyticsModule.getCrashlytics();

  // `getCrashlytics` installs a handler for uncaught errors, which must receive redacted ones too.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(redactError(error), isFatal));

  return {
    reportError(error) {
      try {
        crashlyticsModule.recordError(crashlytics, redactError(error));
      } catch {
        // A failure to report must not affect the app.
      }
    },
  };
}

export function createCrashlyticsReporter(hasFirebase: boolean): CrashReporter {
  try {
    return hasFirebase ? startCrashlytics() : DISABLED_REPORTER;
  } catch {
    return DISABLED_REPORTER;
  }
}
