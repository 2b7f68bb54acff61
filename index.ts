import { storeBillingModule } from "./modules/store-billing";
import { createDeviceAdapters } from "./src/adapters/device-adapters";
import { createStoreBilling } from "./src/adapters/store-billing";
import { registerApp } from "./src/app/register-app";

registerApp({ ...createDeviceAdapters(), billing: createStoreBilling(storeBillingModule) });
