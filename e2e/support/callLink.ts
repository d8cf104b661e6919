import type { Page, WebSocketRoute } from "@playwright/test";

interface CallLink {
  /** What becomes of the connections that the app opens from now on. */
  mode: "open" | "stalled" | "refused";
  dropConnection(): Promise<void>;
  /** Delivers an event as if the server had sent it. */
  injectEvent(name: string, payload: object): void;
}

/** Puts the network between the app and the call server under a test's control. */
export async function interceptCallSocket(page: Page): Promise<CallLink> {
  let latestSocket: WebSocketRoute | undefined;
  const link: CallLink = {
    mode: "open",
    dropConnection: async () => latestSocket?.close(),
    injectEvent: (name, payload) => latestSocket?.send(`42${JSON.stringify([name, payload])}`),
  };
  await page.routeWebSocket(/socket\.io/, (socket) => {
    latestSocket = socket;
    if (link.mode === "open") socket.connectToServer();
    // An invalid packet fails the attempt at once, where a closed socket would time out.
    if (link.mode === "refused") socket.send("refused");
  });
  return link;
}
