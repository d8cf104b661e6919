/** `npm run dev`: starts the server, then Metro. When either ends, so does the other. */
import { type ChildProcess, spawn } from "node:child_process";
import { createInterface } from "node:readline";

const API_PORT = process.env.API_PORT ?? "5000";
const API_STARTED_PREFIX = "API: ";
const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children) child.kill("SIGTERM");
}

function superviseChild(child: ChildProcess): void {
  children.push(child);
  child.on("exit", (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}

function startMetro(apiUrl: string): ChildProcess {
  return spawn("expo", ["start", "dev", "--dev-client", "--localhost", ...process.argv.slice(2)], {
    stdio: "inherit",
    env: {
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      EXPO_OFFLINE: "1",
      EXPO_PUBLIC_API_URL: apiUrl,
      ...process.env,
    },
  });
}

const server = spawn("scripts/python", ["-m", "neerbhoomi_dev.serve", "--port", API_PORT], {
  stdio: ["ignore", "pipe", "inherit"],
  // In its own process group, Ctrl-C reaches it only through stopChildren.
  detached: true,
});
superviseChild(server);
createInterface(server.stdout).on("line", (line) => {
  console.log(line);
  if (line.startsWith(API_STARTED_PREFIX)) {
    superviseChild(startMetro(line.slice(API_STARTED_PREFIX.length)));
  }
});

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, stopChildren);
