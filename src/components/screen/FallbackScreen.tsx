import type { QueryResult } from "../../hooks/use-live-query";
import { QueryFallback } from "../query-fallback/QueryFallback";

import { StackScreen } from "./StackScreen";

type Props = { title: string; status: QueryResult<unknown>["status"] };

export const FallbackScreen = ({ title, status }: Props) => (
  <StackScreen title={title}>
    <QueryFallback status={status} />
  </StackScreen>
);
