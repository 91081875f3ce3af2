// Starts the development API on this computer's network address, and the production entry point
// for a development build, so that a phone on the same network reaches both.
import { networkInterfaces } from "node:os";
import concurrently from "concurrently";

const host =
  process.env.LAN_ADDRESS ??
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;

if (!host) {
  console.error("No network address found. Connect to the phone's network, or set LAN_ADDRESS.");
  process.exit(1);
}

const commands = [
  { name: "api", command: `npm run dev:api -- --host ${host} --app-link-url epingle://` },
  {
    name: "app",
    command: "npm start --workspace @epingle/mobile",
    env: { API_URL: `http://${host}:8000`, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    // Expo prints its QR code only to a terminal.
    raw: true,
  },
];

concurrently(commands, { killOthersOn: ["failure", "success"] }).result.catch(() => {
  process.exitCode = 1;
});
