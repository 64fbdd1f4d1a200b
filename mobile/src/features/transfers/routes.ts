import type {ScreenMap} from '@app/navigation/routes';
import {ArrivalScanScreen} from './screens/ArrivalScanScreen';
import {TransfersScreen} from './screens/TransfersScreen';

export type TransfersRoutes = {
  Transfers: undefined;
  /** `location` is the shelf for the packages that arrive. */
  ArrivalScan: {location: string | null};
};

export const transfersScreens: ScreenMap = {Transfers: TransfersScreen, ArrivalScan: ArrivalScanScreen};
