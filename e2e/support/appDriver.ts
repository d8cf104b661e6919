import type { Schemas } from "@neerbhoomi/api";
import type { Language } from "@neerbhoomi/app/src/i18n/languages";
import { saveCredentials } from "@neerbhoomi/app/src/services/session/credentials";
import {
  createAccount,
  getApiUrl,
  resolveAppRoute,
  type TestAccount,
} from "@neerbhoomi/dev/testing/accounts";
import { shiftDate } from "@neerbhoomi/dev/testing/clock";
import { createMemoryStore } from "@neerbhoomi/dev/testing/memoryStore";
import { createTranslate, type Translate } from "@neerbhoomi/dev/testing/translations";
import { expect, type Locator, type Page, type Request } from "@playwright/test";
import { captureScreen, waitForStableFrame, type CaptureOptions } from "./capture";

export interface DisplayOptions {
  language: Language;
  fontScale: number;
}

interface OpenOptions {
  /** "{fieldId}" stands for the account's first field. */
  route?: string;
  /** What each named stand-in receives from `getStandInOptions`. */
  standIns?: Record<string, object>;
}

interface ScenarioOptions extends OpenOptions {
  scenario: string;
  profile?: Schemas["UserUpdate"];
}

interface ErrorReply {
  status: number;
  code: string;
  details?: object;
}

/** Matches `pathGlob` with or without a query string. */
function buildUrlGlob(pathGlob: string): string {
  return `${getApiUrl()}${pathGlob}{,?*}`;
}

/** Drives the dev entry point in one browser page. */
export class AppDriver {
  readonly t: Translate;
  readonly consoleErrors: string[] = [];
  private account?: TestAccount;
  private readonly pendingRequests = new Set<Request>();

  constructor(
    readonly page: Page,
    readonly display: DisplayOptions,
    private readonly projectName: string,
  ) {
    this.t = createTranslate(display.language);
    page.on("request", (request) => this.pendingRequests.add(request));
    page.on("requestfinished", (request) => this.pendingRequests.delete(request));
    page.on("requestfailed", (request) => this.pendingRequests.delete(request));
    page.on("pageerror", (error) => this.consoleErrors.push(error.stack ?? error.message));
    page.on("console", (message) => {
      // Chromium logs each failed request, also those that the app handles.
      const isNetworkLog = /^(Failed to load resource|WebSocket connection to)/.test(
        message.text(),
      );
      if (message.type() === "error" && !isNetworkLog) this.consoleErrors.push(message.text());
    });
  }

  /** Creates an account in `scenario` and opens the app signed in to it. */
  async open({ scenario, profile, route = "/", standIns }: ScenarioOptions): Promise<TestAccount> {
    const account = await createAccount(scenario, { language: this.display.language, ...profile });
    this.account = account;
    const entries = new Map<string, string>();
    const store = createMemoryStore(entries);
    saveCredentials({ secureStore: store, keyValueStore: store }, account);
    await this.loadApp({ route: resolveAppRoute(route, account), standIns }, [...entries]);
    return account;
  }

  async openSignedOut(options: OpenOptions = {}): Promise<void> {
    await this.loadApp(options, [["language", this.display.language]]);
  }

  private async loadApp(
    { route = "/", standIns }: OpenOptions,
    storedEntries: [string, string][],
  ): Promise<void> {
    const options = { config: { apiUrl: getApiUrl() }, display: this.display, ...standIns };
    await this.page.addInitScript(
      ({ options, storedEntries }) => {
        Object.assign(globalThis, { standInOptions: options });
        Object.defineProperty(navigator, "onLine", {
          get: () => sessionStorage.getItem("isOnline") !== "false",
        });
        // A reload is a restart of the app: it keeps what the app has stored.
        if (localStorage.length === 0)
          storedEntries.forEach(([key, value]) => localStorage.setItem(key, value));
      },
      { options, storedEntries },
    );
    await this.page.goto(`${process.env.APP_URL}${route}`);
    await expect(this.page.locator("#root")).not.toBeEmpty();
  }

  /** Moves the phone's clock, which keeps running. It also holds after a reload. */
  async shiftClock(offsetMs: number): Promise<void> {
    await this.page.addInitScript(shiftDate, offsetMs);
    await this.page.evaluate(shiftDate, offsetMs);
  }

  getButton(key: string, values?: Record<string, unknown>): Locator {
    return this.page.getByRole("button", { name: this.t(key, values), exact: true });
  }

  getText(key: string, values?: Record<string, unknown>): Locator {
    return this.page.getByText(this.t(key, values), { exact: true }).filter({ visible: true });
  }

  async fetchCropName(cropCode: string): Promise<string> {
    const { api } = this.account ?? (await createAccount("no_fields"));
    const { items } = await api.request("GET /crops");
    return items.find(({ code }) => code === cropCode)?.names[this.display.language] ?? cropCode;
  }

  /** Waits until the first field's plan has `decision`, and the screen shows it. */
  async expectAdvice(decision: Schemas["Decision"]): Promise<void> {
    if (!this.account) throw new Error("open() has not created an account");
    const { api, fieldIds } = this.account;
    const path = { fieldId: String(fieldIds[0]) };
    const fetchToday = async () =>
      (await api.request("GET /fields/{fieldId}/irrigation", { path })).advice?.days[0];
    await expect.poll(async () => (await fetchToday())?.decision).toBe(decision);
    const name = (await fetchToday())?.text.headline;
    await expect(this.page.getByRole("heading", { name, exact: true })).toBeVisible();
    await this.waitForContent();
  }

  /** Scrolling collapses the title, which moves the target just as Playwright would tap it. */
  async scrollAndTap(target: Locator): Promise<void> {
    await target.scrollIntoViewIfNeeded();
    await this.page.evaluate(waitForStableFrame);
    await target.tap();
  }

  /** Waits until the screen has requested, received and drawn its data. */
  async waitForContent(): Promise<void> {
    await this.page.evaluate(waitForStableFrame);
    await expect.poll(() => [...this.pendingRequests].map((request) => request.url())).toEqual([]);
    await expect(this.page.getByTestId("skeleton").filter({ visible: true })).toHaveCount(0);
    await this.page.evaluate(waitForStableFrame);
  }

  /** Waits for the last step of the prefetch. The Assistant tab performs that step by itself. */
  async waitForPrefetch(): Promise<void> {
    await this.page.waitForFunction(() =>
      Object.keys(localStorage).some((key) => key.endsWith("conversationArchive")),
    );
  }

  /** Cuts off only the API, so that `page.reload()` still gives a cold start. */
  async setOnline(isOnline: boolean): Promise<void> {
    const pattern = `${getApiUrl()}/**`;
    if (isOnline) await this.page.unroute(pattern);
    else await this.page.route(pattern, (route) => route.abort("internetdisconnected"));
    await this.page.evaluate((isOnline) => {
      sessionStorage.setItem("isOnline", String(isOnline));
      dispatchEvent(new Event(isOnline ? "online" : "offline"));
    }, isOnline);
  }

  /** Leaves the requests whose path matches `pathGlob` unanswered. */
  async stallRequests(pathGlob: string): Promise<void> {
    await this.page.route(buildUrlGlob(pathGlob), () => {});
  }

  /** Answers the requests whose path matches `pathGlob` with an error of the API. */
  async failRequests(
    pathGlob: string,
    { status, ...error }: ErrorReply = { status: 503, code: "service_unavailable" },
  ): Promise<void> {
    await this.page.route(buildUrlGlob(pathGlob), (route) =>
      route.fulfill({ status, json: { error: { message: "injected by a test", ...error } } }),
    );
  }

  /** Calls a function that the stand-in `name` has passed to `registerStandInControls`. */
  callStandIn(name: string, functionName: string, ...callArguments: unknown[]): Promise<unknown> {
    return this.page.evaluate(
      ({ name, functionName, callArguments }) =>
        Reflect.get(globalThis, "standInControls")[name][functionName](...callArguments),
      { name, functionName, callArguments },
    );
  }

  /** Drags one finger between two points of the viewport. */
  async swipe(start: { x: number; y: number }, end: { x: number; y: number }): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [start] });
    // A gesture counts from the move that it is recognized at, so the first moves are short.
    for (const fraction of [0.06, 0.09, 0.12, 0.15, 0.2, 0.4, 0.7, 1]) {
      const point = {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      };
      await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [point] });
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  /** Saves screenshots/<project>/<name>.png, and fails the test on a layout or access defect. */
  capture(name: string, options: CaptureOptions = {}): Promise<void> {
    return captureScreen(this.page, `${this.projectName}/${name}.png`, options);
  }
}
