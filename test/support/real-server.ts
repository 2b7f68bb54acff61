import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

/** Starts the FastAPI server on a loopback port and a temporary PostgreSQL database. */
export const startRealServer = async () => {
  const child = spawn(
    "uv",
    ["run", "--directory", "server", "python", "-m", "scripts.run_test_server"],
    { stdio: ["pipe", "pipe", "inherit"] },
  );
  const exit = once(child, "exit");
  const [firstLine] = await Promise.race([
    once(createInterface(child.stdout), "line"),
    exit.then(([exitCode]) =>
      Promise.reject(new Error(`The test server ended with exitCode=${exitCode}`)),
    ),
  ]);
  const { serverUrl, databaseUrl } = JSON.parse(firstLine);

  return {
    serverUrl,
    selectText: (statement) => execFileSync("psql", ["-XAtc", statement, databaseUrl]).toString(),
    stop: async () => {
      child.stdin.end();
      await exit;
    },
  };
};
