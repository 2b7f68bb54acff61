import Constants from "expo-constants";
import { parseInitialURLAsync } from "expo-linking";
import { z } from "zod";

import { STORE_STATES } from "./stand-ins/fake-billing";

const launchOptionsSchema = z.object({
  serverUrl: z.url(),
  store: z.enum(STORE_STATES).default("ready"),
  /** A sample log only fills an empty database. In the browser each has its own. */
  log: z.enum(["empty", "demo", "large", "long-text"]).default("empty"),
  /** The first statement that contains this text fails. */
  failingSql: z.string().optional(),
});

export type LaunchOptions = z.output<typeof launchOptionsSchema>;

/** The launch URL's query parameters override the environment. */
export const readLaunchOptions = async (): Promise<LaunchOptions> => {
  const { hostname, queryParams } = await parseInitialURLAsync();
  // The sync server runs on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? hostname ?? "localhost";
  const serverUrl = `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
  return launchOptionsSchema.parse({ serverUrl, log: process.env.EXPO_PUBLIC_LOG, ...queryParams });
};
