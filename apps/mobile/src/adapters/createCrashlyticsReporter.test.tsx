import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";
import { createCrashlyticsReporter } from "./createCrashlyticsReporter";

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

function throwUnavailableError() {
  throw new Error("Native module unavailable");
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ["an email address", "léa.b+app@example.com"],
  ["a session token", "eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl"],
  ["a sign-in token", "a1B2-c3D4_".repeat(5).slice(0, 43)],
])("a report omits %s", (_description, secret) => {
  createCrashlyticsReporter(true).reportError(new Error(`Failed for ${secret}`));

  const { message, stack } = recordError.mock.lastCall[1];
  expect(message).toBe("Failed for [redacted]");
  expect(stack).not.toContain(secret);
});

test("an uncaught error is redacted before Crashlytics handles it", () => {
  const crashlyticsHandler = jest.fn();
  getCrashlytics.mockImplementationOnce(() => ErrorUtils.setGlobalHandler(crashlyticsHandler));
  createCrashlyticsReporter(true);

  ErrorUtils.getGlobalHandler()(new Error("lea@example.com"), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error("[redacted]"), true);
});

test("a build without Firebase never starts Crashlytics", () => {
  createCrashlyticsReporter(false).reportError(new Error("Failed"));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test.each([
  ["start", getCrashlytics],
  ["record", recordError],
])("a report is dropped when Crashlytics fails to %s", (_step, failingFunction) => {
  failingFunction.mockImplementationOnce(throwUnavailableError);

  expect(() => createCrashlyticsReporter(true).reportError(new Error("Failed"))).not.toThrow();
});
