import type {ScreenMap} from '@app/navigation/routes';
import {PickupScreen} from './screens/PickupScreen';
import {PickupStartScreen} from './screens/PickupStartScreen';

export interface PickupParams {
  recipientId: string;
  /** Preselects another person as the collector. */
  collectorId?: string;
  /** Preselects only this item. */
  itemId?: string;
  /** From a scanned QR code. */
  code?: string;
}

export type PickupRoutes = {
  PickupStart: undefined;
  Pickup: PickupParams;
};

export const pickupScreens: ScreenMap = {PickupStart: PickupStartScreen, Pickup: PickupScreen};
