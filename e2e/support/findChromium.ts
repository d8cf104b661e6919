import { existsSync } from "node:fs";
import path from "node:path";

export function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath = ["chromium", "chromium-browser", "google-chrome"]
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error("Chromium was not found on PATH");
  return executablePath;
}
