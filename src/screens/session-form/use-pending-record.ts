import { useEffect, useEffectEvent, useState } from "react";

import { useServices } from "../../hooks/use-services";

/**
 * Returns a function that reserves an id for a record that another form will create.
 * `onCreated` runs once that id appears in `records`.
 */
export const usePendingRecord = (
  records: { id: string }[],
  onCreated: (id: string) => void,
): (() => string) => {
  const { crypto } = useServices().adapters;
  const [pendingId, setPendingId] = useState<string | null>(null);
  const createdId = records.find(({ id }) => id === pendingId)?.id;
  const handleCreated = useEffectEvent(onCreated);

  useEffect(() => {
    if (createdId) {
      handleCreated(createdId);
    }
  }, [createdId]);

  return () => {
    const id = crypto.createUuid();
    setPendingId(id);
    return id;
  };
};
