import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import { expect, onTestFinished, test, vi } from "vitest";
import { createApiClient } from "./client";

async function startServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

function startFailingServer(status: number, code: string) {
  return startServer((_request, response) =>
    response
      .writeHead(status)
      .end(JSON.stringify({ error: { code, message: code, details: { limit: 5 } } })),
  );
}

test("path parameters are encoded", async () => {
  const baseUrl = await startServer((request, response) => response.end(request.url));

  const url = await createApiClient({ baseUrl }).send("GET /fields/{fieldId}", {
    path: { fieldId: "../users/me" },
  });

  expect(url).toBe("/fields/..%2Fusers%2Fme");
});

test("an unchanged resource is not transferred again", async () => {
  const baseUrl = await startServer((request, response) => {
    if (request.headers["if-none-match"] === '"1"') response.writeHead(304).end();
    else response.writeHead(200, { ETag: '"1"' }).end('{"name": "Sunita"}');
  });
  const api = createApiClient({ baseUrl });
  const firstBody = await api.request("GET /users/me");

  expect(await api.request("GET /users/me")).toBe(firstBody);
});

test("the Date header is reported as the server's time", async () => {
  const date = "Fri, 08 Jan 2027 06:00:00 GMT";
  const baseUrl = await startServer((_request, response) =>
    response.writeHead(204, { Date: date }).end(),
  );
  const onServerTime = vi.fn();

  await createApiClient({ baseUrl, onServerTime }).request("GET /users/me");

  expect(onServerTime).toHaveBeenCalledWith(Date.parse(date));
});

test("an error reply keeps its code and details", async () => {
  const api = createApiClient({ baseUrl: await startFailingServer(422, "too_many_fields") });

  await expect(api.request("GET /users/me")).rejects.toMatchObject({
    code: "too_many_fields",
    details: { limit: 5 },
    isRetryable: false,
  });
});

test("a refused token is reported", async () => {
  const onUnauthorized = vi.fn();
  const api = createApiClient({
    baseUrl: await startFailingServer(401, "unauthorized"),
    onUnauthorized,
  });

  await api.request("GET /users/me").catch(() => {});

  expect(onUnauthorized).toHaveBeenCalledOnce();
});

test("the error page of a proxy is retryable, whatever its status", async () => {
  const baseUrl = await startServer((_request, response) =>
    response.writeHead(401).end("<h1>Recharge your data pack</h1>"),
  );

  await expect(createApiClient({ baseUrl }).request("GET /users/me")).rejects.toMatchObject({
    status: null,
    isRetryable: true,
  });
});

test("a server that does not answer causes a timeout", async () => {
  const api = createApiClient({ baseUrl: await startServer(() => {}) });

  await expect(api.request("GET /users/me", {}, { timeoutMs: 20 })).rejects.toMatchObject({
    code: "timeout",
  });
});
