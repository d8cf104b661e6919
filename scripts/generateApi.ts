/** Writes openapi.json and the app's API types. With --check, fails if either is outdated. */
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import generateTypes, { astToString, COMMENT_HEADER } from "openapi-typescript";

const DOCUMENT_PATH = "apps/server/openapi.json";
const TYPES_PATH = "packages/api/src/generated/schema.d.ts";

async function generateFiles(): Promise<Record<string, string>> {
  const document = execFileSync("scripts/python", ["-m", "neerbhoomi.api.openapi"], {
    encoding: "utf8",
  });
  // With defaultNonNullable, optional request properties would become required.
  const types = await generateTypes(JSON.parse(document), { defaultNonNullable: false });
  return { [DOCUMENT_PATH]: document, [TYPES_PATH]: COMMENT_HEADER + astToString(types) };
}

async function main(): Promise<void> {
  const isCheck = process.argv.includes("--check");
  for (const [path, content] of Object.entries(await generateFiles())) {
    if (!isCheck) {
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, content);
    } else if (readFileSync(path, "utf8") !== content) {
      console.error(`${path} is outdated. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

void main();
