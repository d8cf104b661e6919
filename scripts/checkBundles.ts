/** Exports the Android and iOS bundles, and fails if one holds development code or is too large. */
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const MAX_BYTECODE_MEGABYTES = 6.5;
const DEVELOPMENT_SOURCE_PATTERN =
  /^[./]*(dev|e2e)\/|node_modules\/(react-native-web|react-dom|@neerbhoomi\/dev)\//;
const APP_SOURCE_PATTERN = /^[./]*packages\/app\/src\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const megabytes = statSync(bundlePath).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode, ${sources.length} modules`);

  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `holds ${source}`);
  if (!sources.some((source) => APP_SOURCE_PATTERN.test(source))) {
    problems.push("has source paths of an unexpected form, so nothing was checked");
  }
  if (megabytes > MAX_BYTECODE_MEGABYTES) problems.push(`exceeds ${MAX_BYTECODE_MEGABYTES} MB`);
  for (const problem of problems) {
    console.error(`The ${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "neerbhoomi-export-"));
try {
  execFileSync("expo", ["export", "--source-maps", "--output-dir", outputDirectory], {
    cwd: "apps/mobile",
    stdio: "inherit",
    env: { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", ...process.env },
  });
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, "metadata.json"));
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    checkBundle(platform, path.join(outputDirectory, bundle));
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
