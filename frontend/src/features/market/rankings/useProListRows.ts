import { marketEndpoints, type ProListPage, type ProListRow } from '@sanwen/core';
import { useState } from 'react';
import type { Resource } from '@/hooks/useResource';
import type { RequestError } from '@/services/requestError';
import { useRuntime } from '@/services/runtime';

/** The pages after `firstPage`. They are discarded when the first page changes. */
interface LaterPages {
  firstPage: ProListPage | undefined;
  pages: ProListPage[];
  isLoading?: boolean;
  error?: RequestError;
}

interface ProListRows {
  rows: ProListRow[];
  isLoadingNextPage: boolean;
  nextPageError: RequestError | undefined;
  loadNextPage(): Promise<void>;
}

/** Extends a list's first page, which the device caches, with later pages on demand. */
export function useProListRows(resource: Resource<ProListPage>): ProListRows {
  const { api } = useRuntime();
  const firstPage = resource.data;
  const [storedPages, setStoredPages] = useState<LaterPages>();
  const later =
    storedPages && storedPages.firstPage === firstPage ? storedPages : { firstPage, pages: [] };
  const pages = firstPage ? [firstPage, ...later.pages] : [];
  const hasNextPage = pages.length < (firstPage?.pageCount ?? 0);

  async function loadNextPage(): Promise<void> {
    if (!firstPage || !hasNextPage || later.isLoading) return;
    const loadingState = { ...later, isLoading: true };
    const finishLoading = (result: Pick<LaterPages, 'pages' | 'error'>): void =>
      setStoredPages((state) => (state === loadingState ? { firstPage, ...result } : state));
    setStoredPages(loadingState);
    const query = { list: firstPage.list, page: pages.length + 1 };
    await api.call(marketEndpoints.getProList, { query }).then(
      async (page) => {
        if (page.editionId === firstPage.editionId)
          return finishLoading({ pages: [...later.pages, page] });
        // Pages of two editions could repeat or skip stocks, so the list starts again.
        await resource.refresh();
        finishLoading({ pages: later.pages });
      },
      (error: RequestError) => finishLoading({ pages: later.pages, error }),
    );
  }

  return {
    rows: pages.flatMap((page) => page.rows),
    isLoadingNextPage: later.isLoading ?? false,
    nextPageError: later.error,
    loadNextPage,
  };
}
