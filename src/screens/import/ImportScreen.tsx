import { useState } from "react";

import type { ImportFile } from "../../services/import/import-service";

import { FileChoice } from "./FileChoice";
import { FileReview } from "./FileReview";

export const ImportScreen = () => {
  const [file, setFile] = useState<ImportFile | null>(null);

  return file ? (
    <FileReview file={file} onClose={() => setFile(null)} />
  ) : (
    <FileChoice onPicked={setFile} />
  );
};
