import { createDeviceAdapters } from "./src/adapters/device-adapters";
import { registerApp } from "./src/app/register-app";

registerApp(createDeviceAdapters("rangetally.db"));
