export { ApiError, type ErrorDescription } from "./apiError";
export { createCallSocket, type CallSocket, type SpokenSentence } from "./callSocket";
export { createApiClient, type ApiClient } from "./client";
export { resolveRoute } from "./routes";
export type {
  AnyRequestInput,
  RequestArguments,
  RequestInput,
  ResponseBody,
  Route,
  Schemas,
} from "./routes";
