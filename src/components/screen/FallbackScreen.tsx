import { StackScreen } from "./StackScreen";
import type { QueryResult } from "../../hooks/use-live-query";
import { QueryFallback } from "../query-fallback/QueryFallback";

type Props = { title: string; status: QueryResult<unknown>["status"] };

export const FallbackScreen = ({ title, status }: Props) => (
  <StackScreen title={title}>
    <QueryFallback status={status} />
  </StackScreen>
);
