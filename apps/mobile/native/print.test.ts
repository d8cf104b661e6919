import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { print } from "./print";

const mockFiles = new Set<string>();

jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: (id: number) => ({ downloadAsync: async () => ({ localUri: `cache/${id}.ttf` }) }),
  },
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => {
    mockFiles.add("cache/Print/random.pdf");
    return { uri: "cache/Print/random.pdf" };
  }),
}));
jest.mock("expo-file-system", () => {
  class Entry {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join("/");
    }
    get exists() {
      return [...mockFiles].some((uri) => uri.startsWith(this.uri));
    }
    async base64() {
      return `content of ${this.uri}`;
    }
    async move(destination: { uri: string }) {
      this.delete();
      mockFiles.add(destination.uri);
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      mockFiles.forEach((uri) => uri.startsWith(this.uri) && mockFiles.delete(uri));
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: "cache" } };
});

beforeEach(() => mockFiles.clear());

test("a font is read from its local copy", async () => {
  expect(await print.readFont(7)).toBe("content of cache/7.ttf");
});

test("a PDF is A4, whatever the phone's font scale", async () => {
  await print.createPdf("<p>", "Canal.pdf");
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: "<p>", width: 595, height: 842, textZoom: 100 }),
  );
});

test("a PDF is shared under its given name", async () => {
  await print.sharePdf(await print.createPdf("<p>", "Canal.pdf"));
  expect([...mockFiles]).toEqual(["cache/Print/Canal.pdf"]);
  expect(shareAsync).toHaveBeenCalledWith(
    "cache/Print/Canal.pdf",
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});

test("deletePdfs leaves no PDF", async () => {
  await print.createPdf("<p>", "Canal.pdf");
  await print.createPdf("<p>", "Upland.pdf");
  print.deletePdfs();
  expect([...mockFiles]).toEqual([]);
});

test("deletePdfs works before the first PDF", () => {
  expect(() => print.deletePdfs()).not.toThrow();
});
