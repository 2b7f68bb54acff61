import "../../global.css";

import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { useRestartStore } from "../hooks/restart-store";
import type { Adapters } from "../types/adapters";

import { Startup } from "./Startup";

void SplashScreen.preventAutoHideAsync();

type Props = { adapters: Adapters };

export const App = ({ adapters }: Props) => {
  const restartCount = useRestartStore((state) => state.restartCount);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <View className="flex-1 bg-background">
          <Startup key={restartCount} adapters={adapters} />
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
