import { useState } from "react";

import { useServices } from "./use-services";

/** A form keeps one id while it is open, so a repeated save cannot create a second record. */
export const useRecordId = (existingId: string | undefined): string => {
  const [newId] = useState(useServices().adapters.crypto.createUuid);
  return existingId ?? newId;
};
