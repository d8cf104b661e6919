import { PAGE, type PrintService } from "@neerbhoomi/app/src/services/platform/print";
import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

/** The cache directory into which expo-print writes on both platforms. */
const OUTPUT_DIRECTORY_NAME = "Print";

export const print: PrintService = {
  async readFont(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return new File(asset.localUri ?? asset.uri).base64();
  },

  async createPdf(html, fileName) {
    const { width, height, margin } = PAGE;
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // For iOS. Android takes its margins from the document's @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Otherwise Android applies the phone's font scale to the page.
      textZoom: 100,
    });
    const namedFile = new File(Paths.cache, OUTPUT_DIRECTORY_NAME, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },

  sharePdf: (uri) => shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" }),

  deletePdfs() {
    const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
