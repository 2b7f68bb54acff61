import type { DatabaseAdapter, SqlConnection } from "../types/adapters";
import { createTaskQueue } from "../utils/task-queue";

import { applyMigrations } from "./apply-migrations";
import { MIGRATIONS } from "./migrations";
import { runInTransaction, type SqlTask } from "./transaction";

type CommitOrigin = "local" | "sync";
type CommitListener = (origin: CommitOrigin) => void;

/**
 * One connection behind one queue, so a read never sees another task's open transaction.
 * A task must not call `read` or `write`: it would wait for itself.
 */
export type Database = {
  read: <Result>(task: SqlTask<Result>) => Promise<Result>;
  /** Runs `task` in one transaction, then notifies the commit listeners. */
  write: <Result>(task: SqlTask<Result>, origin?: CommitOrigin) => Promise<Result>;
  /** Returns the function that unsubscribes. */
  subscribeToCommits: (listener: CommitListener) => () => void;
  close: () => Promise<void>;
};

// secure_delete overwrites freed content, so a deleted serial does not stay in the file.
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
`;

const createDatabase = (connection: SqlConnection): Database => {
  const enqueueTask = createTaskQueue();
  const commitListeners = new Set<CommitListener>();
  let closing: Promise<void> | undefined;

  return {
    read: (task) => enqueueTask(() => task(connection)),
    write: async (task, origin = "local") => {
      const result = await enqueueTask(() => runInTransaction(connection, task));
      commitListeners.forEach((listener) => listener(origin));
      return result;
    },
    subscribeToCommits: (listener) => {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
    close: () => (closing ??= enqueueTask(connection.close)),
  };
};

export const openDatabase = async (adapter: DatabaseAdapter): Promise<Database> => {
  const connection = await adapter.openConnection();
  try {
    await connection.executeScript(CONNECTION_SETTINGS);
    await applyMigrations(connection, MIGRATIONS);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection);
};
