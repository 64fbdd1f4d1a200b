import type {Feature} from '../shared/handler';
import {getPickupCodeLock} from './getPickupCodeLock';
import {recordPickup} from './recordPickup';
import {sendPickupCode} from './sendPickupCode';
import {verifyPickupCode} from './verifyPickupCode';

export const pickupsFeature: Feature = {
  callables: [getPickupCodeLock, verifyPickupCode, sendPickupCode, recordPickup],
};
