import { onlineManager } from "@tanstack/react-query";
import { apiMock } from "@test/apiMock";
import { i18n } from "@/i18n/i18n";
import { apiClient, setCredentials } from "./client";
import { getUserMessage } from "./errors";
import { queryClient } from "./queryClient";

function getRequestError(url) {
  return apiClient.get(url).catch((error) => error);
}

async function runFailingQuery(url) {
  const result = queryClient.prefetchQuery({ queryKey: [url], queryFn: () => apiClient.get(url) });
  await jest.advanceTimersByTimeAsync(10_000);
  await result;
}

test("a request carries the bearer token and the app's language", async () => {
  setCredentials({ sessionToken: "token-1", onUnauthorized: jest.fn() });
  await i18n.changeLanguage("fr");
  apiMock.onGet("/me").reply(200);

  await apiClient.get("/me");

  expect(apiMock.history.get[0].headers).toMatchObject({
    Authorization: "Bearer token-1",
    "Accept-Language": "fr",
  });
});

test("a successful response ends the offline state", async () => {
  onlineManager.setOnline(false);
  apiMock.onPost("/auth/verify").reply(200);

  await apiClient.post("/auth/verify");

  expect(onlineManager.isOnline()).toBe(true);
});

test("a 401 ends the session", async () => {
  const onUnauthorized = jest.fn();
  setCredentials({ sessionToken: "token-1", onUnauthorized });
  apiMock.onGet("/me").reply(401);

  await getRequestError("/me");

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("a late 401 for an earlier token does not end the new session", async () => {
  const onUnauthorized = jest.fn();
  setCredentials({ sessionToken: "token-1", onUnauthorized });
  apiMock.onGet("/me").reply(() => {
    setCredentials({ sessionToken: "token-2", onUnauthorized });
    return [401];
  });

  await getRequestError("/me");

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test("a serialized error does not contain the session token", async () => {
  setCredentials({ sessionToken: "token-1", onUnauthorized: jest.fn() });
  apiMock.onGet("/me").reply(500);

  const error = await getRequestError("/me");

  expect(JSON.stringify(error)).not.toContain("token-1");
});

test("a proxy's HTML error page gives the generic message", async () => {
  apiMock.onGet("/me").reply(502, "<html>Bad Gateway</html>");

  const error = await getRequestError("/me");

  expect(getUserMessage(error)).toBe("Something went wrong. Please try again.");
});

test("a query is retried twice after a 503", async () => {
  apiMock.onGet("/catalog").reply(503);

  await runFailingQuery("/catalog");

  expect(apiMock.history.get).toHaveLength(3);
});

test("a query is not retried after the 15-second timeout", async () => {
  apiMock.onGet("/catalog").timeout();

  await runFailingQuery("/catalog");

  expect(apiMock.history.get.map(({ timeout }) => timeout)).toEqual([15_000]);
});
