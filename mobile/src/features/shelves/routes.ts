import type {ShelfReference} from '@postnook/domain/shelves/shelfCheck';
import type {ScreenMap} from '@app/navigation/routes';
import {ShelfCheckScreen} from './screens/ShelfCheckScreen';
import {ShelfScanScreen} from './screens/ShelfScanScreen';
import {ShelvesScreen} from './screens/ShelvesScreen';

export type ShelvesRoutes = {Shelves: undefined; ShelfCheck: ShelfReference; ShelfScan: ShelfReference};

export const shelvesScreens: ScreenMap = {
  Shelves: ShelvesScreen,
  ShelfCheck: ShelfCheckScreen,
  ShelfScan: ShelfScanScreen,
};
