import { registerRootComponent } from "expo";

import type { Adapters } from "../types/adapters";

import { App } from "./App";

export const registerApp = (adapters: Adapters): void =>
  registerRootComponent(() => <App adapters={adapters} />);
