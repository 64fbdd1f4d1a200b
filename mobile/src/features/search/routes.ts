import type {ScreenMap} from '@app/navigation/routes';
import {BarcodeSearchScreen} from './screens/BarcodeSearchScreen';
import {SearchScreen} from './screens/SearchScreen';

export type SearchRoutes = {
  /** `scannedAt` tells one scan from the next, even of the same barcode. */
  Search: {trackingNumber: string; scannedAt: number} | undefined;
  BarcodeSearch: undefined;
};

export const searchScreens: ScreenMap = {Search: SearchScreen, BarcodeSearch: BarcodeSearchScreen};
