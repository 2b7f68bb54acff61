import "../../global.css";

import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ServicesContext } from "../hooks/use-services";
import { StartupErrorScreen } from "../screens/startup-error/StartupErrorScreen";
import { FONT_ASSETS } from "../theme/fonts";
import type { Adapters } from "../types/adapters";

import { AppShell } from "./AppShell";
import { useStartup } from "./use-startup";

void SplashScreen.preventAutoHideAsync();

type Props = { adapters: Adapters };

export const App = ({ adapters }: Props) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { startup, restart } = useStartup(adapters);
  const isSettled = (areFontsLoaded || fontError !== null) && startup.status !== "starting";

  useEffect(() => {
    if (isSettled) {
      SplashScreen.hide();
    }
  }, [isSettled]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <View className="flex-1 bg-background">
          {isSettled && startup.status === "failed" && (
            <StartupErrorScreen error={startup.error} onRetry={restart} />
          )}
          {isSettled && startup.status === "ready" && (
            <ServicesContext value={startup.services}>
              <AppShell />
            </ServicesContext>
          )}
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
