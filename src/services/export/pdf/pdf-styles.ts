// The @page margin applies on Android. On iOS the document adapter sets the same one.
export const PDF_STYLES = `
  @page {
    margin: 40pt;
    @bottom-left { content: "RangeTally firearm record"; font: 7.5pt Helvetica, Arial, sans-serif; }
    @bottom-right {
      content: "Page " counter(page) " of " counter(pages);
      font: 7.5pt Helvetica, Arial, sans-serif;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    color: #000;
    background: #fff;
    font: 9pt/1.35 Helvetica, Arial, sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
  }

  header { border-bottom: 2pt solid; padding-bottom: 10pt; }
  h1 { font-size: 24pt; line-height: 1.1; margin-bottom: 10pt; }
  h2 { font-size: 13pt; margin: 20pt 0 6pt; }
  h3 { font-size: 10.5pt; margin: 10pt 0 4pt; }
  h2, h3 { break-after: avoid; }
  dt, th { color: #444; font-size: 7pt; letter-spacing: 0.04em; text-transform: uppercase; }

  .properties { display: grid; grid-template-columns: repeat(4, 1fr); gap: 5pt 10pt; }
  .totals { margin: 12pt 0 8pt; }
  .totals .properties { row-gap: 9pt; }
  .totals dd { font-size: 14pt; font-weight: bold; }
  .remark { color: #333; font-size: 8.5pt; }
  .notes { color: #333; white-space: pre-wrap; }

  table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 8.5pt; }
  thead { display: table-header-group; }
  tbody, tr { break-inside: avoid; }
  tbody { border-bottom: 0.5pt solid #bbb; }
  th, td { padding: 2.5pt 6pt 2.5pt 0; text-align: left; vertical-align: top; }
  th { border-bottom: 1pt solid #000; vertical-align: bottom; }
  tr + tr td { padding-top: 0; }
  td.notes { font-style: italic; }
  .number { padding-left: 4pt; padding-right: 0; text-align: right; }
  .total { border-bottom: 1pt solid #000; font-weight: bold; break-before: avoid; }

  article { border-top: 1pt solid; padding-bottom: 10pt; break-inside: avoid; }
  article h3 { margin-top: 6pt; }
  article .properties { grid-template-columns: repeat(5, 1fr); }
  article .notes { margin-top: 6pt; }
  article img {
    display: inline-block;
    max-width: 32%;
    max-height: 170pt;
    margin: 7pt 1% 0 0;
    vertical-align: top;
  }
`;
