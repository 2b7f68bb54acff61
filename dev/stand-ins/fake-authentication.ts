import type { AuthenticationAdapter } from "../../src/types/adapters";

type Outcome = "success" | "failure" | "noPasscode";

export type FakeAuthentication = AuthenticationAdapter & { setOutcome: (outcome: Outcome) => void };

export const createFakeAuthentication = (): FakeAuthentication => {
  let outcome: Outcome = "success";
  return {
    isAvailable: async () => outcome !== "noPasscode",
    authenticate: async () => outcome === "success",
    setOutcome: (nextOutcome) => {
      outcome = nextOutcome;
    },
  };
};
