import {fromByteArray} from 'base64-js';
import {useState} from 'react';
import {useServices} from '@app/hooks/contexts';

export interface ScanPage {
  /** The media key. A retake gets a new one, because a key's bytes are written once. */
  key: string;
  jpegBytes: Uint8Array;
  uri: string;
}

/** The pages of one scan, in order. They are held in memory only, so an opened letter leaves no file on the phone. */
export function useScanPages() {
  const {createId} = useServices();
  const [pages, setPages] = useState<ScanPage[]>([]);

  function createPage(jpegBytes: Uint8Array): ScanPage {
    return {key: createId(), jpegBytes, uri: `data:image/jpeg;base64,${fromByteArray(jpegBytes)}`};
  }

  return {
    pages,
    /** Replaces the page at `index`, or appends one when `index` is the page count. */
    setPage(index: number, jpegBytes: Uint8Array): void {
      const page = createPage(jpegBytes);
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
