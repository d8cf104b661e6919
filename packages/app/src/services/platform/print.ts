/** A4, in points. */
export const PAGE = { width: 595, height: 842, margin: 38 };

export interface PrintService {
  /** Returns the content of a bundled font file in Base64. */
  readFont(assetModule: number): Promise<string>;
  /** Prints `html` on pages of the size of `PAGE`, and returns the file's URI. */
  createPdf(html: string, fileName: string): Promise<string>;
  /** Opens the system's share sheet. */
  sharePdf(uri: string): Promise<void>;
  /** Deletes every file that `createPdf` has written. */
  deletePdfs(): void;
}
