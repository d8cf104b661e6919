import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

const REPOSITORY_DIRECTORY = path.resolve(__dirname, "../..");
const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

interface ServerCommand {
  executable: string;
  /** `--port` is appended to these. */
  commandArguments: string[];
  readinessPath: string;
  environment?: Record<string, string>;
}

async function startServer({
  executable,
  commandArguments,
  readinessPath,
  environment,
}: ServerCommand): Promise<RunningServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    path.join(REPOSITORY_DIRECTORY, executable),
    [...commandArguments, "--port", String(port)],
    {
      cwd: REPOSITORY_DIRECTORY,
      env: { ...process.env, ...environment },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
  const exit = once(child, "exit");

  async function stop(): Promise<void> {
    child.kill("SIGTERM");
    await exit;
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    const response = await fetch(url + readinessPath).catch(() => null);
    if (response?.ok) return { url, stop };
    await sleep(POLL_INTERVAL_MS);
  }
  await stop();
  throw new Error(
    `${executable} ${commandArguments.join(" ")} did not answer at ${url}${readinessPath}`,
  );
}

/** Starts the development API and a worker on a temporary database. */
export function startApiServer(): Promise<RunningServer> {
  return startServer({
    executable: "scripts/python",
    commandArguments: ["-m", "neerbhoomi_dev.serve", "--temporary"],
    readinessPath: "/dev/ready",
  });
}

/** Starts Metro on the dev entry point. The production mode bundle loads several times faster. */
export function startAppServer(): Promise<RunningServer> {
  return startServer({
    executable: "node_modules/.bin/expo",
    commandArguments: ["start", "dev", "--no-dev"],
    readinessPath: "/status",
    environment: {
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
    },
  });
}
