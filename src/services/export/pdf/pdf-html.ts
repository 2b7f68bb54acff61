import type { DateString } from "../../../types/records";
import type { ExportData } from "../export-data";

import { renderAmmunition } from "./ammunition-section";
import {
  renderDisposedFirearms,
  renderFirearmDetails,
  renderOwnedFirearms,
} from "./firearm-sections";
import { renderMaintenance, renderSessions } from "./history-sections";
import type { EncodedPhoto } from "./pdf-photos";
import { PDF_STYLES } from "./pdf-styles";
import { renderSummary } from "./summary-section";

/** Returns a self-contained document, so printing it makes no network request. */
export const buildPdfHtml = (
  data: ExportData,
  photos: EncodedPhoto[],
  reportDate: DateString,
): string =>
  `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Firearm record</title>
    <style>${PDF_STYLES}</style>
  </head>
  <body>
    ${renderSummary(data, reportDate)}
    ${renderOwnedFirearms(data)}
    ${renderDisposedFirearms(data)}
    ${renderFirearmDetails(data, photos)}
    ${renderAmmunition(data)}
    ${renderSessions(data)}
    ${renderMaintenance(data)}
  </body>
</html>`;
