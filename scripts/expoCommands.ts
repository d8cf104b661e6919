/** Expo's command-line tools, for the checks of the bundles and the native projects. */
import { execFileSync } from "node:child_process";
import path from "node:path";

/** Runs Expo's CLI offline, with `settings` added to the environment, and returns its output. */
export function runExpo(
  projectDirectory: string,
  commandArguments: string[],
  settings: Record<string, string>,
): string {
  return execFileSync("expo", commandArguments, {
    cwd: projectDirectory,
    encoding: "utf8",
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", ...settings },
  });
}

export function generateSigningKeys(outputDirectory: string): {
  privateKeyPath: string;
  certificatePath: string;
} {
  execFileSync("expo-updates", [
    "codesigning:generate",
    `--key-output-directory=${path.join(outputDirectory, "keys")}`,
    `--certificate-output-directory=${path.join(outputDirectory, "certificate")}`,
    "--certificate-validity-duration-years=1",
    "--certificate-common-name=Test",
  ]);
  return {
    privateKeyPath: path.join(outputDirectory, "keys/private-key.pem"),
    certificatePath: path.join(outputDirectory, "certificate/certificate.pem"),
  };
}
