import type { ApiProblem, ApiResult } from "../../types/sync-api";
import { UserFacingError } from "../../utils/errors";

const PROBLEM_DETAILS: Record<ApiProblem, { userMessage: string; field?: string }> = {
  notConfigured: { userMessage: "This build of the app has no backup server." },
  unreachable: { userMessage: "No connection to the server. Check your network and try again." },
  rateLimited: { userMessage: "Too many attempts from this network. Try again in an hour." },
  unauthorized: { userMessage: "The server no longer accepts this phone for the vault." },
  vaultNotFound: { userMessage: "No vault has this code", field: "code" },
  vaultFull: { userMessage: "The vault is full." },
  rejected: { userMessage: "The server refused the request. Update the app and try again." },
};

export class ApiError extends UserFacingError {
  readonly problem: ApiProblem;

  constructor(problem: ApiProblem) {
    super(`The sync API call failed with problem=${problem}`, PROBLEM_DETAILS[problem]);
    this.problem = problem;
  }
}

export const unwrapResult = <Data>(result: ApiResult<Data>): Data => {
  if (!result.ok) {
    throw new ApiError(result.problem);
  }
  return result.data;
};
