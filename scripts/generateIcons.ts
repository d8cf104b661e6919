/** `npm run generate:icons`: renders every icon and splash image from assets/mark.svg. */
import { themes } from "@neerbhoomi/ui/src/theme/tokens";
import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";
import path from "node:path";
import { findChromium } from "../e2e/support/findChromium";

const ASSETS_DIRECTORY = "apps/mobile/assets";

interface IconImage {
  sizePx: number;
  /** The mark's height as a fraction of the image's. */
  markFraction: number;
  water: string;
  land: string;
  background?: string;
}

const { light, dark } = themes;
const gradient = `linear-gradient(160deg, ${light.scales.health[5]}, ${light.gradients.crop[1]})`;
const onGradient = { water: light.colors.onGradient, land: dark.colors.primary };
// Android reads only the alpha channel of these images.
const silhouette = { water: "white", land: "white" };

// A launcher shows the central 2/3 of an adaptive icon, and may crop that to a circle.
const IMAGES: Record<string, IconImage> = {
  icon: { sizePx: 1024, markFraction: 0.68, ...onGradient, background: gradient },
  "adaptive-icon": { sizePx: 432, markFraction: 0.45, ...onGradient },
  "monochrome-icon": { sizePx: 432, markFraction: 0.45, ...silhouette },
  "notification-icon": { sizePx: 96, markFraction: 0.92, ...silhouette },
  "splash-light": {
    sizePx: 512,
    markFraction: 1,
    water: light.scales.depth[2],
    land: light.colors.primary,
  },
  "splash-dark": {
    sizePx: 512,
    markFraction: 1,
    water: dark.colors.water,
    land: dark.colors.primary,
  },
};

function buildPage({ markFraction, water, land, background = "none" }: IconImage): string {
  return `<style>
    body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
    svg { height: ${100 * markFraction}vh; --water: ${water}; --land: ${land} }
  </style>${readFileSync(path.join(ASSETS_DIRECTORY, "mark.svg"), "utf8")}`;
}

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const [name, image] of Object.entries(IMAGES)) {
    await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
    await page.setContent(buildPage(image));
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, `${name}.png`),
      omitBackground: !image.background,
    });
  }
  await browser.close();
}

void renderImages();
