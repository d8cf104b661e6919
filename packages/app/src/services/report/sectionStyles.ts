import { themes } from "@neerbhoomi/ui";
import { html } from "./html";

const { colors, gradients } = themes.light;

export const SECTION_STYLES = html`<style>
  header {
    padding-bottom: 8px;
    border-bottom: 2px solid ${colors.primary};
  }
  .brand {
    display: flex;
    align-items: center;
    gap: 9px;
    font-size: 22px;
    font-weight: 600;
    color: ${colors.primary};
  }
  .brand svg {
    width: 23px;
    height: 32px;
  }
  .issue {
    text-align: right;
  }
  .facts,
  .figures {
    display: grid;
    grid-template-columns: repeat(4, minmax(0, 1fr));
    gap: 7px 14px;
    margin-top: 10px;
    padding: 10px 16px;
    border-radius: 12px;
  }
  .facts {
    background: ${colors.background};
  }
  .figures {
    align-items: end;
    border: 1px solid ${colors.border};
  }
  .advice {
    display: flex;
    flex-direction: column;
    gap: 8px;
    padding: 14px 16px;
    border-radius: 12px;
    color: ${colors.onGradient};
    background: linear-gradient(135deg, ${gradients.crop.join()});
  }
  .advice.tone-warning {
    background: linear-gradient(135deg, ${gradients.warning.join()});
  }
  .advice.tone-water {
    background: linear-gradient(135deg, ${gradients.water.join()});
  }
  .advice h3 {
    margin: auto 0;
    font-size: 2.3rem;
    line-height: 1.2;
    white-space: pre-line;
  }
  .tiles div {
    display: flex;
    flex-direction: column-reverse;
    justify-content: flex-end;
  }
  .tiles dd {
    font-size: 1.3rem;
  }
  .tiles {
    display: flex;
    gap: 8px;
  }
  .tiles div {
    flex: 1;
    padding: 8px 10px;
    border-radius: 12px;
    background: ${colors.background};
  }
  .image div {
    margin-bottom: 6px;
    padding-bottom: 6px;
    border-bottom: 1px solid ${colors.border};
  }
  #insight {
    break-inside: auto;
  }
  .finding {
    align-items: flex-start;
  }
  .finding + .finding {
    margin-top: 12px;
  }
  .finding aside {
    width: 36%;
  }
  .log {
    columns: 2;
    column-gap: 28px;
  }
  .log p,
  td,
  th {
    padding: 2.5px 0;
    border-bottom: 1px solid ${colors.border};
    break-inside: avoid;
  }
  table {
    width: 100%;
    margin-bottom: 4px;
    border-collapse: collapse;
    text-align: left;
    font-size: 0.93rem;
  }
  td:last-child,
  th:last-child {
    padding-left: 28px;
  }
  .number {
    padding-left: 14px;
    text-align: right;
    white-space: nowrap;
  }
  .wet {
    font-weight: 600;
    color: ${colors.water};
  }
  .severe {
    font-weight: 600;
    color: ${colors.danger};
  }
  .suitable {
    font-weight: 600;
    color: ${colors.primary};
  }
  .credits {
    display: grid;
    grid-template-columns: 3fr 2fr 2.5fr;
    gap: 16px;
  }
</style>`;
