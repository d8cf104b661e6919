import { startTestClock } from "@neerbhoomi/dev/testing/clock";
import { startApiServer, type RunningServer } from "@neerbhoomi/dev/testing/servers";
import { startAppServer } from "./appServer";

/** Starts the servers whose address API_URL and APP_URL do not give already. */
export default async function startServers(): Promise<() => Promise<unknown>> {
  const servers: RunningServer[] = [];
  const stopServers = () => Promise.all(servers.map((server) => server.stop()));

  function registerServer(server: RunningServer): string {
    servers.push(server);
    return server.url;
  }

  try {
    process.env.APP_URL ??= registerServer(await startAppServer());
    if (!process.env.API_URL) startTestClock();
    process.env.API_URL ??= registerServer(await startApiServer());
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
