import { Camera } from "expo-camera";

import type { Adapters } from "../types/adapters";

import { toPermissionState } from "./permission-state";

export const expoCameraPermission: Adapters["cameraPermission"] = {
  requestPermission: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
};
