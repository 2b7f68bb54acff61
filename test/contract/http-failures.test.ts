import { once } from "node:events";
import { createServer } from "node:http";

import { createHttpSyncApi } from "../../src/adapters/http-sync-api";

const getProblem = async (handleRequest) => {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  const api = createHttpSyncApi(`http://127.0.0.1:${server.address().port}`, "ios");
  const { problem } = await api.getChanges({ vaultId: "vault", deviceId: "device" }, 0);
  server.close();
  return problem;
};

it.each([
  [503, "", "unreachable"],
  [200, "<html>Sign in to this network</html>", "unreachable"],
  [429, "", "rateLimited"],
  [413, '{"code":"vault_full"}', "vaultFull"],
  [404, "<html>Not found</html>", "rejected"],
])("maps status %i with body %j to %s", async (status, body, expectedProblem) => {
  expect(await getProblem((_request, response) => response.writeHead(status).end(body))).toBe(
    expectedProblem,
  );
});

it("maps a dropped connection to unreachable", async () => {
  expect(await getProblem((request) => request.socket.destroy())).toBe("unreachable");
});
