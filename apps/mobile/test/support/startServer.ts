import { startTestClock } from "@neerbhoomi/dev/testing/clock";
import { startApiServer, type RunningServer } from "@neerbhoomi/dev/testing/servers";

declare global {
  var apiServer: RunningServer | undefined;
}

/** Starts a temporary API, unless API_URL names one that is running. */
export default async function startServer(): Promise<void> {
  if (process.env.API_URL) return;
  startTestClock();
  globalThis.apiServer = await startApiServer();
  process.env.API_URL = globalThis.apiServer.url;
}
