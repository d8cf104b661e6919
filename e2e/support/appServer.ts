import type { RunningServer } from "@neerbhoomi/dev/testing/servers";
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

function exportApp(outputDirectory: string): void {
  // Without minification, a console error has a readable stack trace.
  const options = ["--platform", "web", "--no-minify", "--output-dir", outputDirectory];
  execFileSync("npx", ["expo", "export", ...options], {
    cwd: path.resolve(__dirname, "../../dev"),
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/** Serves one build of the dev entry point. Metro would serialize it again for every page load. */
export async function startAppServer(): Promise<RunningServer> {
  const directory = await mkdtemp(path.join(tmpdir(), "neerbhoomi-app-"));
  exportApp(directory);
  const indexPage = await readFile(path.join(directory, "index.html"));
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? "/", "http://127.0.0.1");
    // Every path that is not a file is a route of the app.
    response.end(await readFile(path.join(directory, pathname)).catch(() => indexPage));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  async function stop(): Promise<void> {
    server.close();
    await rm(directory, { recursive: true });
  }

  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop };
}
