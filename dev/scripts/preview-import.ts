import { readFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { DATE_ORDERS } from "../../src/services/import/date-cells";
import { getUserMessage } from "../../src/utils/errors";

import { createImportReport, type ImportReport } from "./import-report";

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { "date-order": { type: "string" } },
});
const [filePath] = positionals;
const dateOrder = DATE_ORDERS.find((order) => order === options["date-order"]);

if (!filePath || positionals.length > 1 || dateOrder !== options["date-order"]) {
  console.error(`Usage: npm run -s preview:import -- FILE [--date-order ${DATE_ORDERS.join("|")}]`);
  process.exit(2);
}

const previewFile = async (): Promise<ImportReport> => {
  try {
    // npm runs scripts in the project root, and names the caller's directory in INIT_CWD.
    const bytes = readFileSync(path.resolve(process.env.INIT_CWD ?? "", filePath));
    return await createImportReport({ name: path.basename(filePath), bytes }, dateOrder);
  } catch (error) {
    process.exitCode = 1;
    const message = getUserMessage(error, String(error));
    return { firearms: [], ammoLots: [], errors: [{ row: null, message }] };
  }
};

void previewFile().then((report) => console.log(JSON.stringify(report, null, 2)));
