import {fromByteArray} from 'base64-js';
import {useEffect, useState} from 'react';
import {useRuntime, useServices} from '@app/hooks/contexts';
import type {DraftPage} from '@app/services/scanDrafts';

export interface ScanPage extends DraftPage {
  uri: string;
}

function buildScanPage(page: DraftPage): ScanPage {
  return {...page, uri: `data:image/jpeg;base64,${fromByteArray(page.jpegBytes)}`};
}

/** The unsent pages that this phone had for the request when the caller mounted; `undefined` while they load. */
export function useDraftPages(requestId: string): DraftPage[] | undefined {
  const {scanDrafts} = useRuntime();
  const [pages, setPages] = useState<DraftPage[]>();
  useEffect(() => {
    void scanDrafts.loadPages(requestId).then(setPages);
  }, [scanDrafts, requestId]);
  return pages;
}

/** The pages of one scan, in order. */
export function useScanPages(initialPages: DraftPage[]) {
  const {createId} = useServices();
  const [pages, setPages] = useState(() => initialPages.map(buildScanPage));

  return {
    pages,
    /** Replaces the page at `index`, or appends one when `index` is the page count. */
    setPage(index: number, jpegBytes: Uint8Array): void {
      const page = buildScanPage({key: createId(), jpegBytes});
      setPages(current => [...current.slice(0, index), page, ...current.slice(index + 1)]);
    },
    removePage: (page: ScanPage) => setPages(current => current.filter(other => other !== page)),
    movePage: (page: ScanPage, index: number) =>
      setPages(current => {
        const others = current.filter(other => other !== page);
        return [...others.slice(0, index), page, ...others.slice(index)];
      }),
  };
}
