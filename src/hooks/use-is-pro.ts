import { useStore } from "zustand";

import { useServices } from "./use-services";

export const useIsPro = (): boolean => useStore(useServices().entitlement.store, ({ pro }) => pro);
