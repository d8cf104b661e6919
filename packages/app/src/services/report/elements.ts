import { html, type Content, type Markup } from "./html";

export function renderFigures(
  figures: readonly { label: string; value: string }[],
  className: "facts" | "figures" | "tiles" | "image",
): Markup {
  return html`<dl class="${className}">
    ${figures.map(
      ({ label, value }) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;
}

export function renderNotice(content: Content, tone: "neutral" | "warning" = "neutral"): Markup {
  return html`<p class="notice ${tone}">${content}</p>`;
}

export function renderCaption(content: Content): Markup {
  return html`<p class="caption">${content}</p>`;
}

export function renderSteps(steps: readonly string[]): Content {
  return (
    steps.length > 0 &&
    html`<ol>
      ${steps.map((step) => html`<li>${step}</li>`)}
    </ol>`
  );
}

/** A bar of equal steps, with `labels` below its ends. */
export function renderColorScale(colors: readonly string[], labels: readonly string[]): Markup {
  return html`<div class="bar">
      ${colors.map((color) => html`<i style="flex: 1; background: ${color}"></i>`)}
    </div>
    <p class="caption spread">${labels.map((label) => html`<span>${label}</span>`)}</p>`;
}

/** `name` is the style class of an entry's mark. */
export function renderChartKey(entries: readonly { name: string; label: string }[]): Markup {
  return html`<p class="caption key">
    ${entries.map(({ name, label }) => html`<span><i class="${name}"></i>${label}</span>`)}
  </p>`;
}
