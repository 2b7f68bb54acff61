import { useEffect } from "react";

import { invalidateQueries } from "../hooks/revision-store";
import { useAppStateChange } from "../hooks/use-app-state-change";
import { useServices } from "../hooks/use-services";
import { toDateString } from "../utils/dates";

// Polling also notices a changed clock or time zone, which a timer set for midnight would miss.
const DATE_CHECK_INTERVAL_MS = 30_000;

/** Reloads the visible screen after a commit, on return to the foreground and on a new date. */
export const useQueryInvalidation = (): void => {
  const { database, adapters } = useServices();

  useEffect(() => database.subscribeToCommits(invalidateQueries), [database]);

  useAppStateChange((state) => {
    if (state === "active") {
      invalidateQueries();
    }
  });

  useEffect(() => {
    let lastDate = toDateString(adapters.clock.now());
    const interval = setInterval(() => {
      const date = toDateString(adapters.clock.now());
      if (date !== lastDate) {
        lastDate = date;
        invalidateQueries();
      }
    }, DATE_CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [adapters]);
};
