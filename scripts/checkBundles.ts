/**
 * Exports the Android and iOS bundles, and fails if one holds development code, an unused font or
 * the API's address, is too large, or cannot be published and downloaded as a signed update.
 */
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { generateSigningKeys, runExpo } from "./expoCommands";

const PROJECT_DIRECTORY = "apps/mobile";
const MAX_BYTECODE_MEGABYTES = 7;
const API_URL = "https://api.example.org";
const DEVELOPMENT_SOURCE_PATTERN =
  /^[./]*(dev|e2e)\/|node_modules\/(react-native-web|react-dom|@neerbhoomi\/dev)\//;
const APP_SOURCE_PATTERN = /^[./]*packages\/\w+\/src\//;
// expo-router imports it for native tabs. Its only switch makes Metro substitute a module.
const UNAVOIDABLE_FONT_NAMES = ["MaterialSymbols_400Regular"];

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

interface Asset {
  name: string;
  type: string;
  fileHashes: string[];
}

const workDirectory = mkdtempSync(path.join(tmpdir(), "neerbhoomi-export-"));
const exportDirectory = path.join(workDirectory, "export");

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), "utf8"));
}

function countExportedBytes(relativePath: string): number {
  return statSync(path.join(exportDirectory, relativePath)).size;
}

function reportProblem(platform: string, problem: string): void {
  console.error(`The ${platform} bundle ${problem}`);
  process.exitCode = 1;
}

function checkCode(platform: string, bundlePath: string, sourceMap: SourceMap): void {
  const { sources, sourcesContent } = sourceMap;
  const megabytes = countExportedBytes(bundlePath) / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode, ${sources.length} modules`);

  for (const source of sources) {
    if (DEVELOPMENT_SOURCE_PATTERN.test(source)) reportProblem(platform, `holds ${source}`);
  }
  if (!sources.some((source) => APP_SOURCE_PATTERN.test(source))) {
    reportProblem(platform, "has source paths of an unexpected form, so nothing was checked");
  }
  // Metro would inline the variable, and reuse that result in an export for another address.
  if (sourcesContent.some((content) => content?.includes("process.env.EXPO_PUBLIC_API_URL"))) {
    reportProblem(platform, "reads EXPO_PUBLIC_API_URL from process.env");
  }
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    reportProblem(platform, `exceeds ${MAX_BYTECODE_MEGABYTES} MB`);
  }
}

/** A font or icon set counts as used when the app's own source names it. */
function checkAssets(platform: string, assetPaths: string[], sourceMap: SourceMap): void {
  const appSource = sourceMap.sources
    .map((source, index) =>
      APP_SOURCE_PATTERN.test(source) ? sourceMap.sourcesContent[index] : "",
    )
    .join("\n");
  const assets = Object.values(readExportedJson<Record<string, Asset>>("assetmap.json"));

  for (const assetPath of new Set(assetPaths)) {
    const asset = assets.find(({ fileHashes }) => fileHashes.includes(path.basename(assetPath)));
    if (!asset) throw new Error(`assetmap.json does not describe ${assetPath}`);
    const { name, type } = asset;
    const kilobytes = (countExportedBytes(assetPath) / 1e3).toFixed(1);
    console.log(`${kilobytes.padStart(9)} kB  ${name}.${type}`);

    const isUnusedFont = ["ttf", "otf"].includes(type) && !appSource.includes(name);
    if (isUnusedFont && !UNAVOIDABLE_FONT_NAMES.includes(name)) {
      reportProblem(platform, `holds the unused font ${name}`);
    }
  }
}

function exportApp(certificatePath: string): void {
  const settings = {
    EXPO_PUBLIC_API_URL: API_URL,
    UPDATES_CERTIFICATE: certificatePath,
  };
  const options = ["--source-maps", "--dump-assetmap", "--output-dir", exportDirectory];
  runExpo(PROJECT_DIRECTORY, ["export", ...options], settings);
  const config = runExpo(PROJECT_DIRECTORY, ["config", "--type", "public", "--json"], settings);
  writeFileSync(path.join(exportDirectory, "expoConfig.json"), config);
}

try {
  const { privateKeyPath, certificatePath } = generateSigningKeys(workDirectory);
  console.log("Exporting both bundles. With an empty cache, this takes several minutes.");
  exportApp(certificatePath);

  const { fileMetadata } = readExportedJson<ExportMetadata>("metadata.json");
  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const sourceMap = readExportedJson<SourceMap>(`${bundle}.map`);
    const assetPaths = assets.map((asset) => asset.path);
    checkCode(platform, bundle, sourceMap);
    checkAssets(platform, assetPaths, sourceMap);
  }
  execFileSync(
    "scripts/python",
    ["-m", "neerbhoomi_dev.check_export", exportDirectory, privateKeyPath, certificatePath],
    { stdio: "inherit" },
  );
} finally {
  rmSync(workDirectory, { recursive: true, force: true });
}
