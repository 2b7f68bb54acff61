import { useState } from "react";

export const LIST_PAGE_SIZE = 30;
export const DETAIL_PAGE_SIZE = 8;

type PageLimit = { limit: number; loadNextPage: (loadedCount: number) => void };

/** A live query rereads every loaded row, so doubling keeps the total work linear. */
export const usePageLimit = (firstPageSize: number): PageLimit => {
  const [limit, setLimit] = useState(firstPageSize);
  return {
    limit,
    loadNextPage: (loadedCount) => {
      if (loadedCount >= limit) {
        setLimit(limit * 2);
      }
    },
  };
};
