import type { Page, WebSocketRoute } from "@playwright/test";
import { setTimeout as sleep } from "node:timers/promises";

interface CallLink {
  /** What becomes of the connections that the app opens from now on. */
  mode: "open" | "stalled" | "refused";
  /** How long each message of the app takes to send. */
  uplinkIntervalMs: number;
  dropConnection(): Promise<void>;
  /** From now on, the open connection loses every message without closing. */
  stallConnection(): void;
  /** Delivers an event as if the server had sent it. */
  injectEvent(name: string, payload: object): void;
}

/** Puts the network between the app and the call server under a test's control. */
export async function interceptCallSocket(page: Page): Promise<CallLink> {
  let latestSocket: WebSocketRoute | undefined;
  let stalledSocket: WebSocketRoute | undefined;
  const link: CallLink = {
    mode: "open",
    uplinkIntervalMs: 0,
    dropConnection: async () => latestSocket?.close(),
    stallConnection: () => (stalledSocket = latestSocket),
    injectEvent: (name, payload) => latestSocket?.send(`42${JSON.stringify([name, payload])}`),
  };
  await page.routeWebSocket(/socket\.io/, (socket) => {
    latestSocket = socket;
    if (link.mode === "open") {
      const server = socket.connectToServer();
      let lastUpload = Promise.resolve();
      let isClosed = false;
      socket.onClose(() => {
        isClosed = true;
        void server.close();
      });
      socket.onMessage((message) => {
        lastUpload = lastUpload.then(async () => {
          await sleep(link.uplinkIntervalMs);
          if (socket !== stalledSocket && !isClosed) server.send(message);
        });
      });
      server.onMessage((message) => socket !== stalledSocket && socket.send(message));
    }
    // An invalid packet fails the attempt at once, where a closed socket would time out.
    if (link.mode === "refused") socket.send("refused");
  });
  return link;
}
