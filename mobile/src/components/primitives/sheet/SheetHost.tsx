import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {createContext, useState, type Dispatch, type PropsWithChildren, type SetStateAction} from 'react';
import {Column} from '@app/components/primitives/layout';

export const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Shows sheets above `children`, and meanwhile hides `children` from screen readers: Android ignores `aria-modal`. */
export function SheetHost({children}: PropsWithChildren) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <Column fill aria-hidden={sheetCount > 0} collapsable={false}>
          {children}
        </Column>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}
