import { readFileSync, statSync } from "node:fs";
import path from "node:path";

// Fails if an exported phone bundle contains development code, and prints each bundle's size.

const OUTPUT_DIRECTORY = "dist/phone";
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|scripts)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readJson<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), "utf8"));
}

for (const [platform, { bundle, assets }] of Object.entries(
  readJson<ExportMetadata>("metadata.json").fileMetadata,
)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes("/App.tsx"))
    throw new Error(`The ${platform} source map does not list "/App.tsx"`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(", ")}`);

  const fileNames = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...fileNames].reduce(
    (total, fileName) => total + statSync(path.join(OUTPUT_DIRECTORY, fileName)).size,
    0,
  );
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets, no development code`,
  );
}
