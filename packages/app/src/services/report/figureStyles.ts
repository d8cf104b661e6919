import { themes } from "@neerbhoomi/ui";
import { html } from "./html";

const { colors, map } = themes.light;

/** Maps and charts. A mark and its entry in the key share a class, which sets their colour. */
export const FIGURE_STYLES = html`<style>
  .definitions {
    position: absolute;
    width: 0;
    height: 0;
  }
  .map,
  .chart {
    display: block;
    width: 100%;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .map {
    margin-bottom: 6px;
    border-radius: 10px;
    background: ${colors.background};
  }
  text {
    font-size: 11px;
    fill: ${colors.textSecondary};
  }
  .zone {
    stroke: ${map.outline};
    stroke-opacity: 0.45;
    stroke-width: 0.5;
  }
  .boundary {
    stroke: ${colors.text};
  }
  .label {
    font-weight: 600;
    text-anchor: middle;
    fill: ${map.onLabel};
  }
  .depths {
    width: 44%;
  }
  .heatmaps {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 10px;
  }
  .heatmap {
    display: flex;
    flex-direction: column;
    padding: 8px 10px;
    border: 1px solid ${colors.border};
    border-radius: 12px;
  }
  figcaption {
    flex: 1;
    margin-bottom: 5px;
  }
  .bar,
  .swatch {
    display: flex;
    overflow: hidden;
    border-radius: 3px;
  }
  .bar {
    height: 6px;
    margin-bottom: 4px;
    background: ${map.cloud};
  }
  .legend {
    display: flex;
    align-items: center;
    gap: 6px;
    font-size: 0.87rem;
  }
  .legend b {
    margin-left: auto;
  }
  .swatch {
    width: 18px;
    height: 10px;
    background: ${colors.background};
  }
  .swatch i {
    flex: 1;
    font: 600 9px/11px "anek-latin";
    text-align: center;
    color: ${map.label};
  }
  .chart :not(text) {
    fill: currentColor;
  }
  .chart .line,
  .chart .grid {
    fill: none;
    stroke: currentColor;
  }
  .line {
    stroke-width: 2;
  }
  .grid {
    color: ${colors.border};
  }
  .observed,
  .watering {
    color: ${colors.primary};
  }
  .expected {
    color: ${colors.primary};
    stroke-width: 12;
    opacity: 0.18;
  }
  .otherSeasons {
    color: ${colors.outline};
    stroke-width: 1;
  }
  .cloudy {
    color: ${colors.cloud};
    opacity: 0.25;
  }
  .chart .untrusted {
    fill: ${colors.surface};
    stroke: ${colors.warning};
    stroke-width: 2;
  }
  .moisture {
    color: ${colors.water};
  }
  .area {
    color: ${colors.waterContainer};
  }
  .rain {
    color: ${colors.cloud};
  }
  .key {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    gap: 0 18px;
  }
  .key i {
    display: inline-block;
    width: 14px;
    height: 9px;
    margin-right: 6px;
    border-radius: 2px;
    vertical-align: middle;
    background: currentColor;
  }
  .key .observed,
  .key .otherSeasons,
  .key .moisture {
    height: 2px;
  }
  .key .untrusted {
    width: 9px;
    border: 2px solid ${colors.warning};
    border-radius: 5px;
    background: none;
  }
</style>`;
