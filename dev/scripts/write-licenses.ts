import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import packageManifest from "../../package.json";

const FONT_LICENSE_FILES = {
  VT323: "assets/fonts/VT323-OFL.txt",
  "IBM Plex Mono": "assets/fonts/IBMPlexMono-OFL.txt",
};

/** Drops rules and joins hard-wrapped lines, so that the text wraps to the width of a phone. */
const readParagraphs = (filePath: string): string =>
  readFileSync(filePath, "utf8")
    .replace(/^[-=]{10,}\s*$/gm, "")
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .join("\n\n");

const describePackage = (name: string) => {
  const directory = path.join("node_modules", name);
  const { license } = JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8")) as {
    license: string;
  };
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readParagraphs(path.join(directory, fileName))
    : `Distributed under the ${license} license.`;
  return { name, license, text };
};

const fonts = Object.entries(FONT_LICENSE_FILES).map(([name, filePath]) => ({
  name,
  license: "OFL-1.1",
  text: readParagraphs(filePath),
}));
const packages = Object.keys(packageManifest.dependencies).map(describePackage);

writeFileSync("assets/licenses.json", `${JSON.stringify([...fonts, ...packages], null, 2)}\n`);
