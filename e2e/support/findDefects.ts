/**
 * Lists the layout and accessibility defects of the visible screen, or of its topmost sheet.
 * Playwright serializes this function into the page, so its helpers are nested inside it.
 */
export function findDefects(): string[] {
  const MIN_TARGET_SIZE = 48;
  const MIN_CONTRAST = 4.5;
  const TOLERANCE = 1;
  const CONTROLS =
    "button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab], [role=link], [role=checkbox]";

  function isExposed(element: Element): boolean {
    return (
      element.checkVisibility({ opacityProperty: true }) &&
      element.getBoundingClientRect().width > 1 &&
      !element.closest("[aria-hidden=true], svg")
    );
  }

  function isClipped(element: Element): boolean {
    // An excerpt ends in an ellipsis by design.
    if (element.closest("[data-testid=excerpt]")) return false;
    const isTruncated =
      element.scrollHeight > element.clientHeight + 8 &&
      getComputedStyle(element).overflowY !== "visible";
    if (isTruncated || element.scrollWidth > element.clientWidth + TOLERANCE) return true;

    const box = element.getBoundingClientRect();
    // Text lowers its baseline with a negative margin, below which it draws nothing.
    const bottom = box.bottom + Math.min(0, parseFloat(getComputedStyle(element).marginBottom));
    let scrollsX = false;
    let scrollsY = false;
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      const bounds = ancestor.getBoundingClientRect();
      scrollsX ||= /auto|scroll/.test(style.overflowX);
      scrollsY ||= /auto|scroll/.test(style.overflowY);
      const hasVisibleEdge =
        style.overflowX === "hidden" || parseColor(style.backgroundColor).alpha > 0;
      const exceedsX = box.left < bounds.left - TOLERANCE || box.right > bounds.right + TOLERANCE;
      const exceedsY = box.top < bounds.top - TOLERANCE || bottom > bounds.bottom + TOLERANCE;
      if (hasVisibleEdge && ((exceedsX && !scrollsX) || (exceedsY && !scrollsY))) return true;
      if (style.position === "fixed") break;
    }
    return false;
  }

  function findBrokenWord(node: Text): string | undefined {
    return [...node.data.matchAll(/[\p{L}\p{M}]+/gu)].find((word) => {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      return (
        new Set(
          [...range.getClientRects()]
            .filter((line) => line.width > 0)
            .map((line) => Math.round(line.top)),
        ).size > 1
      );
    })?.[0];
  }

  function parseColor(cssColor: string): { channels: number[]; alpha: number } {
    const numbers = (cssColor.match(/[\d.]+/g) ?? []).map(Number);
    return { channels: numbers.slice(0, 3), alpha: numbers[3] ?? 1 };
  }

  /** Returns the WCAG luminance of `cssColors` blended, the topmost first. */
  function computeLuminance(cssColors: string[]): number {
    const layers = cssColors.map(parseColor);
    return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
      const value =
        layers.reduceRight(
          (below, { channels, alpha }) => (channels[index] ?? 0) * alpha + below * (1 - alpha),
          255,
        ) / 255;
      return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
    }, 0);
  }

  /** Returns null for text that is disabled, scrolled out of view or drawn over a picture. */
  function computeContrast(element: Element): number | null {
    const box = element.getBoundingClientRect();
    const stack = document.elementsFromPoint(box.left + box.width / 2, box.top + box.height / 2);
    if (!stack.includes(element) || element.closest("[aria-disabled=true]")) return null;
    const backgrounds: string[] = [];
    for (const layer of stack.slice(stack.indexOf(element))) {
      const style = getComputedStyle(layer);
      if (layer.closest("svg, img, canvas, video") || style.backgroundImage !== "none") return null;
      backgrounds.push(style.backgroundColor);
      if (parseColor(style.backgroundColor).alpha === 1) break;
    }
    const luminances = [
      computeLuminance([getComputedStyle(element).color, ...backgrounds]),
      computeLuminance(backgrounds),
    ];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  function* checkContrast(element: Element, text: string): Generator<string> {
    const contrast = computeContrast(element);
    if (contrast !== null && contrast < MIN_CONTRAST)
      yield `contrast ${contrast.toFixed(2)} of ${text}`;
  }

  function* checkText(element: Element, node: Text): Generator<string> {
    const text = JSON.stringify(element.textContent);
    if (/\{\{|\b(undefined|null|NaN)\b|\[object /.test(node.data))
      yield `unfilled value in ${text}`;
    if (isClipped(element)) yield `clipped or overflowing text ${text}`;
    const brokenWord = findBrokenWord(node);
    if (brokenWord) yield `line break inside the word "${brokenWord}" of ${text}`;
    yield* checkContrast(element, text);
  }

  function* checkControl(element: Element): Generator<string> {
    const label = (element instanceof HTMLInputElement && element.labels?.[0]) || element;
    // Icons are glyphs of the Private Use Area, which a screen reader cannot pronounce.
    const name = element.ariaLabel ?? label.textContent.replace(/[\uE000-\uF8FF]/g, "").trim();
    const { x, y, width, height } = element.getBoundingClientRect();
    if (!name) yield `unlabelled control at ${Math.round(x)}, ${Math.round(y)}`;
    if (element.matches("textarea, input:not([type=checkbox])"))
      yield* checkContrast(element, `the input "${name}"`);
    if (Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE) {
      yield `touch target ${Math.round(width)}x${Math.round(height)} of "${name}"`;
    }
  }

  // elementsFromPoint skips the elements that ignore pointer events, and backgrounds often do.
  const override = document.head.appendChild(document.createElement("style"));
  override.textContent = "*:not(#none) { pointer-events: auto !important }";
  const root = [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.body;
  const defects = [...root.querySelectorAll("*")]
    .filter(isExposed)
    .flatMap((element) => [
      ...(element.matches(CONTROLS) ? checkControl(element) : []),
      ...[...element.childNodes].flatMap((node) =>
        node instanceof Text && !element.matches("textarea") ? [...checkText(element, node)] : [],
      ),
    ]);
  override.remove();
  return [...new Set(defects)];
}
