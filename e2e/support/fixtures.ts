import { test as baseTest, expect } from "@playwright/test";
import { ApiDriver, START_TIME } from "./ApiDriver";
import { AppDriver } from "./AppDriver";
import { startServers } from "./servers";

export { expect };

/** Each test starts with an empty database, and fails on an uncaught error in the page. */
export const test = baseTest.extend({
  withSampleData: [false, { option: true }],

  servers: [
    async ({ browserName: _ }, use) => {
      const servers = await startServers();
      await use(servers);
      await servers.stopServers();
    },
    { scope: "worker" },
  ],

  baseURL: ({ servers }, use) => use(servers.appUrl),

  api: async ({ servers, withSampleData }, use) => {
    const api = new ApiDriver(servers.apiUrl);
    await api.visitor.post("/dev/reset", { time: START_TIME, withSampleData });
    await use(api);
  },

  page: async ({ page, api }, use) => {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await page.clock.setSystemTime(START_TIME);
    await page.addInitScript((apiUrl) => localStorage.setItem("dev:apiUrl", apiUrl), api.url);
    await use(page);
    expect(pageErrors).toEqual([]);
  },

  app: ({ page, api }, use) => use(new AppDriver(page, api)),
});
