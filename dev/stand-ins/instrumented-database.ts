import type { DatabaseAdapter } from "../../src/types/adapters";

export type InstrumentedDatabase = DatabaseAdapter & {
  getStatementCount: () => number;
  /** Runs `callback` once, before the next statement that contains `sqlFragment`. */
  interceptNext: (sqlFragment: string, callback: () => Promise<void>) => void;
  failNext: (sqlFragment: string, errorMessage?: string) => void;
};

export const instrumentDatabase = (adapter: DatabaseAdapter): InstrumentedDatabase => {
  let statementCount = 0;
  let interceptor: { sqlFragment: string; callback: () => Promise<void> } | null = null;

  const runStatement = async <Result>(statement: string, run: () => Promise<Result>) => {
    statementCount += 1;
    if (interceptor && statement.includes(interceptor.sqlFragment)) {
      const { callback } = interceptor;
      interceptor = null;
      await callback();
    }
    return run();
  };

  const interceptNext: InstrumentedDatabase["interceptNext"] = (sqlFragment, callback) => {
    interceptor = { sqlFragment, callback };
  };

  return {
    ...adapter,
    getStatementCount: () => statementCount,
    interceptNext,
    failNext: (sqlFragment, errorMessage = "disk I/O error") =>
      interceptNext(sqlFragment, () => Promise.reject(new Error(errorMessage))),
    openConnection: async () => {
      const connection = await adapter.openConnection();
      return {
        close: connection.close,
        executeScript: (script) => runStatement(script, () => connection.executeScript(script)),
        execute: (statement, parameters) =>
          runStatement(statement, () => connection.execute(statement, parameters)),
        selectRows: (statement, parameters) =>
          runStatement(statement, () => connection.selectRows(statement, parameters)),
      };
    },
  };
};
