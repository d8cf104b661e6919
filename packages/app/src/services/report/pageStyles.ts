import { themes } from "@neerbhoomi/ui";
import { PAGE } from "../platform/print";
import { html } from "./html";

const { colors } = themes.light;

/** The page, the type and the elements that several sections use. Paper has the light theme. */
export const PAGE_STYLES = html`<style>
  @page {
    size: A4;
    margin: ${PAGE.margin}pt;
    @bottom-right {
      content: "NeerBhoomi · " counter(page) " / " counter(pages);
      font: 10px "anek-latin";
      color: ${colors.textSecondary};
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    font:
      14px/1.35 "anek-latin",
      "anek-devanagari",
      "anek-tamil",
      sans-serif;
    color: ${colors.text};
    overflow-wrap: break-word;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  html:lang(ta) {
    font-size: 12px;
    line-height: 1.42;
  }
  b,
  h1,
  h2,
  h3,
  dd {
    font-weight: 600;
  }
  h1 {
    margin-top: 14px;
    font-size: 2.2rem;
    line-height: 1.25;
  }
  h2 {
    display: flex;
    align-items: center;
    gap: 10px;
    margin-bottom: 6px;
    font-size: 1.2rem;
    color: ${colors.primary};
    break-after: avoid;
  }
  h2::after {
    content: "";
    flex: 1;
    border-top: 1px solid ${colors.border};
  }
  h2 small {
    order: 1;
    font-size: 0.87rem;
    font-weight: 400;
    color: ${colors.warning};
  }
  h3 {
    font-size: 1.15rem;
  }
  section {
    margin-top: 16px;
    break-inside: avoid;
  }
  aside {
    padding: 10px 12px;
    border-radius: 12px;
    background: ${colors.background};
  }
  aside > * + * {
    margin-top: 6px;
  }
  ol {
    list-style: none;
    counter-reset: step;
  }
  li {
    position: relative;
    margin-top: 6px;
    padding-left: 26px;
    counter-increment: step;
  }
  li::before {
    content: counter(step);
    position: absolute;
    left: 0;
    width: 18px;
    border-radius: 9px;
    font: 600 12px/18px "anek-latin";
    text-align: center;
    color: ${colors.primary};
    background: ${colors.primaryContainer};
  }
  dt,
  th,
  .caption {
    font-size: 0.87rem;
    font-weight: 400;
    color: ${colors.textSecondary};
  }
  .secondary {
    color: ${colors.textSecondary};
  }
  .spread {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }
  .columns {
    display: flex;
    gap: 16px;
    break-inside: avoid;
  }
  .columns > :first-child {
    flex: 1;
  }
  .badge {
    padding: 1px 8px;
    border-radius: 10px;
    font-size: 0.87rem;
    white-space: nowrap;
    background: ${colors.surfaceMuted};
  }
  .notice {
    margin: 8px 0;
    padding: 8px 12px;
    border-radius: 10px;
  }
  .neutral {
    background: ${colors.background};
  }
  .warning {
    background: ${colors.warningContainer};
  }
</style>`;
