import { startTestClock } from "@neerbhoomi/dev/testing/clock";
import {
  startApiServer,
  startAppServer,
  type RunningServer,
} from "@neerbhoomi/dev/testing/servers";
import { request } from "@playwright/test";

/** Metro builds on the first request, which can take minutes. No test should wait for that. */
async function buildBundle(appUrl: string): Promise<void> {
  const client = await request.newContext({ baseURL: appUrl, timeout: 0 });
  const html = await (await client.get("/")).text();
  const bundle = await client.get(/<script src="([^"]+)"/.exec(html)?.[1] ?? "");
  if (!bundle.ok())
    throw new Error(`Metro could not build the app: ${(await bundle.text()).slice(0, 2000)}`);
  await client.dispose();
}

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
    await buildBundle(process.env.APP_URL);
    if (!process.env.API_URL) startTestClock();
    process.env.API_URL ??= registerServer(await startApiServer());
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
