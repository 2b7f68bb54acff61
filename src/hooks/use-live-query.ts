import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useRevisionStore } from "./revision-store";
import { showToast } from "./toast-store";

export type QueryResult<Data> =
  { status: "loading" | "error"; data?: undefined } | { status: "ready"; data: Data };

/**
 * Calls `loadData(...args)` while the screen has focus: at first, and whenever its data is stale.
 * The previous data stays on screen during a reload. `args` are compared as JSON.
 */
export const useLiveQuery = <Args extends unknown[], Data>(
  loadData: (...args: Args) => Promise<Data>,
  ...args: Args
): QueryResult<Data> => {
  const [result, setResult] = useState<QueryResult<Data>>({ status: "loading" });
  const isFocused = useIsFocused();
  const revision = useRevisionStore((state) => (isFocused ? state.revision : null));
  const queryKey = revision === null ? null : JSON.stringify([revision, args]);
  const loadedKeyRef = useRef<string>(null);

  const loadResult = useEffectEvent(async (): Promise<QueryResult<Data>> => {
    try {
      return { status: "ready", data: await loadData(...args) };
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
    if (queryKey === null || queryKey === loadedKeyRef.current) {
      return;
    }
    let isCurrent = true;
    void loadResult().then((nextResult) => {
      if (isCurrent) {
        loadedKeyRef.current = queryKey;
        setResult(nextResult);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [queryKey]);

  return result;
};
