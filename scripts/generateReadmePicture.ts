/** `npm run generate:readme-picture`: frames five files of `npm run generate:screenshots`. */
import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";
import path from "node:path";
import { OUTPUT_DIRECTORY } from "../e2e/support/capture";
import { findChromium } from "../e2e/support/findChromium";

const PICTURE_PATH = "docs/images/screens.png";
const SCREENSHOTS = [
  "screenshots-en/farm.png",
  "screenshots-en/insight-water-stress.png",
  "screenshots-en/season-ended.png",
  "screenshots-hi/remedy-card.png",
  "screenshots-ta/weather-alert.png",
];

function buildImageTag(fileName: string): string {
  const content = readFileSync(path.join(OUTPUT_DIRECTORY, fileName), "base64");
  return `<img src="data:image/png;base64,${content}">`;
}

/** The background is transparent, and the frames show on both a light and a dark page. */
function buildPage(): string {
  return `<style>
    main { display: flex; gap: 20px; width: max-content; padding: 4px }
    img { height: 640px; min-width: 296px; object-fit: cover; object-position: top }
    img { border: 7px solid #101512; border-radius: 25px; outline: 2px solid #66726a }
  </style><main>${SCREENSHOTS.map(buildImageTag).join("")}</main>`;
}

async function renderPicture(): Promise<void> {
  const html = buildPage();
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  await page.setContent(html);
  await page.locator("main").screenshot({ path: PICTURE_PATH, omitBackground: true });
  await browser.close();
}

void renderPicture();
