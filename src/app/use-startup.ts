import { useEffect, useState } from "react";

import { type Services, startServices } from "../services/services";
import type { Adapters } from "../types/adapters";

type Startup =
  | { status: "starting" }
  | { status: "failed"; error: unknown }
  | { status: "ready"; services: Services };

const attemptStartup = async (adapters: Adapters): Promise<Startup> => {
  try {
    return { status: "ready", services: await startServices(adapters) };
  } catch (error) {
    return { status: "failed", error };
  }
};

export const useStartup = (adapters: Adapters): { startup: Startup; restart: () => void } => {
  const [startup, setStartup] = useState<Startup>({ status: "starting" });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const attempt = attemptStartup(adapters);
    void attempt.then(setStartup);
    return () => {
      void attempt.then((result) =>
        result.status === "ready" ? result.services.stop() : undefined,
      );
    };
  }, [adapters, attemptCount]);

  const restart = (): void => {
    setStartup({ status: "starting" });
    setAttemptCount(attemptCount + 1);
  };

  return { startup, restart };
};
