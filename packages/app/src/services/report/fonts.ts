import { detectScript, getFontFamily, textFonts } from "@neerbhoomi/ui";
import type { PrintService } from "../platform/print";
import { html, type Markup } from "./html";

const WEIGHTS = [
  { name: "regular", value: 400 },
  { name: "semibold", value: 600 },
] as const;

/** Embeds the fonts of the scripts in `body`: a name need not be in the report's language. */
export function renderFontFaces(body: Markup, print: PrintService): Promise<Markup[]> {
  const scripts = new Set([...new Set(body.toString())].map(detectScript));
  const faces = [...scripts].flatMap((script) =>
    WEIGHTS.map(async ({ name, value }) => {
      const base64 = await print.readFont(textFonts[getFontFamily(script, name)]);
      return html`<style>
        @font-face {
          font-family: "${`anek-${script}`}";
          font-weight: ${value};
          src: url("${`data:font/ttf;base64,${base64}`}");
        }
      </style>`;
    }),
  );
  return Promise.all(faces);
}
