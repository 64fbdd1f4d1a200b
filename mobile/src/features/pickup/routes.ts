import type {ScreenMap} from '@app/navigation/routes';
import {PickupScreen} from './screens/PickupScreen';
import {PickupStartScreen} from './screens/PickupStartScreen';

export type PickupRoutes = {
  PickupStart: undefined;
  /** `collectorId` preselects another person as the collector, and `code` comes from a scanned QR code. */
  Pickup: {recipientId: string; collectorId?: string; code?: string};
};

export const pickupScreens: ScreenMap = {PickupStart: PickupStartScreen, Pickup: PickupScreen};
