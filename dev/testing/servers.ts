import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { getClockOffset } from "./clock";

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

export interface ApiServer extends RunningServer {
  /** Moves the clock of the API and of its worker. */
  shiftClock(offsetMs: number): void;
}

/** Starts the development API and a worker on a temporary database and on the test clock. */
export async function startApiServer(): Promise<ApiServer> {
  const directory = mkdtempSync(path.join(tmpdir(), "neerbhoomi-clock-"));
  const clockFile = path.join(directory, "offset");
  let totalOffsetMs = 0;

  function shiftClock(offsetMs: number): void {
    totalOffsetMs += offsetMs;
    // A rename is atomic, so the server never reads an empty file.
    writeFileSync(`${clockFile}.new`, String(totalOffsetMs));
    renameSync(`${clockFile}.new`, clockFile);
  }

  shiftClock(getClockOffset());
  const { url, stop } = await startServer({
    executable: "scripts/python",
    commandArguments: ["-m", "neerbhoomi_dev.serve", "--temporary"],
    readinessPath: "/dev/ready",
    environment: { CLOCK_OFFSET_FILE: clockFile },
  });
  return { url, shiftClock, stop: () => stop().then(() => rmSync(directory, { recursive: true })) };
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
