import { parseInitialURLAsync } from "expo-linking";
import { z } from "zod";

import { STORE_STATES } from "./stand-ins/fake-billing";

const launchOptionsSchema = z.object({
  store: z.enum(STORE_STATES).default("ready"),
  /** A sample log only fills an empty database. In the browser each has its own. */
  log: z.enum(["empty", "demo", "large", "long-text"]).default("empty"),
  /** The first statement that contains this text fails. */
  failingSql: z.string().optional(),
});

export type LaunchOptions = z.output<typeof launchOptionsSchema>;

/** The launch URL's query parameters override the environment. */
export const readLaunchOptions = async (): Promise<LaunchOptions> => {
  const { queryParams } = await parseInitialURLAsync();
  return launchOptionsSchema.parse({ log: process.env.EXPO_PUBLIC_LOG, ...queryParams });
};
