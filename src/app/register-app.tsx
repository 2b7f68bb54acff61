import { registerRootComponent } from "expo";

import { App } from "./App";
import type { Adapters } from "../types/adapters";

export const registerApp = (adapters: Adapters): void =>
  registerRootComponent(() => <App adapters={adapters} />);
