import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import { ServicesContext } from "../hooks/use-services";
import { StartupErrorScreen } from "../screens/startup-error/StartupErrorScreen";
import { type Services, startServices } from "../services/services";
import { FONT_ASSETS } from "../theme/fonts";
import type { Adapters } from "../types/adapters";

import { AppShell } from "./AppShell";
import { ErrorBoundary } from "./ErrorBoundary";

type StartupResult = { services: Services } | { services: null; error: unknown };

const attemptStartup = async (adapters: Adapters): Promise<StartupResult> => {
  try {
    return { services: await startServices(adapters) };
  } catch (error) {
    return { services: null, error };
  }
};

type Props = { adapters: Adapters };

/** Keeps the splash screen up until the fonts are loaded and the database is open. */
export const Startup = ({ adapters }: Props) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [result, setResult] = useState<StartupResult | null>(null);
  const isSettled = (areFontsLoaded || fontError !== null) && result !== null;

  useEffect(() => {
    const attempt = attemptStartup(adapters);
    void attempt.then(setResult);
    return () => void attempt.then(({ services }) => services?.stop());
  }, [adapters]);

  useEffect(() => {
    if (isSettled) {
      SplashScreen.hide();
    }
  }, [isSettled]);

  if (!isSettled) {
    return null;
  }
  return result.services ? (
    <ServicesContext value={result.services}>
      <ErrorBoundary>
        <AppShell />
      </ErrorBoundary>
    </ServicesContext>
  ) : (
    <StartupErrorScreen error={result.error} adapters={adapters} />
  );
};
