import type {ScreenMap} from '@app/navigation/routes';
import type {RecordedPickup} from './hooks/useRecordPickupMutation';
import {PickupScreen} from './screens/PickupScreen';
import {PickupStartScreen} from './screens/PickupStartScreen';

export interface PickupParams {
  recipientId: string;
  /** Preselects another person as the collector. */
  collectorId?: string;
  /** Preselects the collector within the household: a member, or `null` for the recipient. */
  householdName?: string | null;
  /** Preselects only this item. */
  itemId?: string;
  /** From a scanned QR code. */
  code?: string;
  /** The pickup then returns to the scanner by itself. */
  isFromScanner?: boolean;
}

interface PickupStartParams {
  lastPickup?: RecordedPickup;
  /** The code of the last pickup, whose QR code may still be in front of the camera. */
  ignoredCode?: string;
}

export type PickupRoutes = {
  PickupStart: PickupStartParams | undefined;
  Pickup: PickupParams;
};

export const pickupScreens: ScreenMap = {PickupStart: PickupStartScreen, Pickup: PickupScreen};
