import { parseInitialURLAsync } from "expo-linking";
import { z } from "zod";

const launchOptionsSchema = z.object({
  /** Each log has its own database, so sample data never mixes with typed data. */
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
