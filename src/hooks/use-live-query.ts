import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import { useRevisionStore } from "./revision-store";
import { showToast } from "./toast-store";

export type QueryResult<Data> =
  { status: "loading" | "error"; data?: undefined } | { status: "ready"; data: Data };

/**
 * Calls `load(...args)` when the screen gains focus, and again after each commit while it has focus.
 * The previous data stays on screen during a reload. `args` are compared as JSON.
 */
export const useLiveQuery = <Args extends unknown[], Data>(
  load: (...args: Args) => Promise<Data>,
  ...args: Args
): QueryResult<Data> => {
  const [result, setResult] = useState<QueryResult<Data>>({ status: "loading" });
  const isFocused = useIsFocused();
  const revision = useRevisionStore((state) => (isFocused ? state.revision : null));
  const serializedArgs = JSON.stringify(args);

  const loadResult = useEffectEvent(async (): Promise<QueryResult<Data>> => {
    try {
      return { status: "ready", data: await load(...args) };
    } catch {
      if (result.status !== "ready") {
        return { status: "error" };
      }
      // Replacing the screen would discard what the owner has typed into it.
      showToast("Couldn't refresh this screen. Figures may be out of date.", "error");
      return result;
    }
  });

  useEffect(() => {
    if (revision === null) {
      return;
    }
    let isCurrent = true;
    void loadResult().then((nextResult) => {
      if (isCurrent) {
        setResult(nextResult);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [revision, serializedArgs]);

  return result;
};
