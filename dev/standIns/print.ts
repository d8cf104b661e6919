import type { PrintService } from "@neerbhoomi/app/src/services/platform/print";
import { fromByteArray } from "base64-js";
import { Asset } from "expo-asset";
import { getStandInOptions, registerStandInControls } from "../standInControls";

const htmlByFileName = new Map<string, string>();

registerStandInControls("print", { listDocuments: () => [...htmlByFileName.values()] });

/** Sharing opens the document in a new tab, whose print dialog can save it as a PDF. */
export const print: PrintService = {
  async readFont(assetModule) {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    return fromByteArray(new Uint8Array(await response.arrayBuffer()));
  },
  async createPdf(html, fileName) {
    if (getStandInOptions<{ isBroken: boolean }>("print").isBroken)
      throw new Error("The print stand-in has the option isBroken");
    htmlByFileName.set(fileName, html);
    return fileName;
  },
  async sharePdf(uri) {
    const blob = new Blob([htmlByFileName.get(uri) ?? ""], { type: "text/html" });
    const tab = window.open(URL.createObjectURL(blob));
    tab?.addEventListener("load", () => tab.print());
  },
  deletePdfs: () => htmlByFileName.clear(),
};
