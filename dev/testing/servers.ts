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

async function spawnApi(clockFile: string): Promise<RunningServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    path.join(REPOSITORY_DIRECTORY, "scripts/python"),
    ["-m", "neerbhoomi_dev.serve", "--temporary", "--port", String(port)],
    {
      cwd: REPOSITORY_DIRECTORY,
      env: { ...process.env, CLOCK_OFFSET_FILE: clockFile },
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
    const response = await fetch(`${url}/dev/ready`).catch(() => null);
    if (response?.ok) return { url, stop };
    await sleep(POLL_INTERVAL_MS);
  }
  await stop();
  throw new Error(`the development API did not answer at ${url}`);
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
  const { url, stop } = await spawnApi(clockFile);
  return { url, shiftClock, stop: () => stop().then(() => rmSync(directory, { recursive: true })) };
}
