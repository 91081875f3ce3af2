import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";
import { expect } from "@playwright/test";
import getPort from "get-port";
import sirv from "sirv";

const APPS_DIRECTORY = path.join(__dirname, "../../apps");

/** Serves the exported dev entry, and starts an API with a database of its own. */
export async function startServers() {
  const appServer = createServer(
    sirv(path.join(APPS_DIRECTORY, "mobile/dev/dist"), { single: true }),
  );
  await once(appServer.listen(0, "127.0.0.1"), "listening");
  const appUrl = `http://localhost:${appServer.address().port}`;

  const apiPort = await getPort();
  const apiUrl = `http://localhost:${apiPort}`;
  const apiProcess = spawn(
    ".venv/bin/python",
    ["-m", "dev", "--temporary", `--port=${apiPort}`, `--app-link-url=${appUrl}`],
    { cwd: path.join(APPS_DIRECTORY, "api"), stdio: ["ignore", "ignore", "inherit"] },
  );
  await expect(() => fetch(`${apiUrl}/health`)).toPass({ timeout: 60_000, intervals: [200] });

  async function stopServers() {
    appServer.close();
    apiProcess.kill("SIGINT");
    await once(apiProcess, "exit");
  }

  return { appUrl, apiUrl, stopServers };
}
