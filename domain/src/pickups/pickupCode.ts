import {z} from 'zod';
import {DAY_MS} from '../shared/time';

export const PICKUP_CODE_LENGTH = 6;
export const PICKUP_CODE_LIFETIME_MS = DAY_MS;

export const pickupCodeSchema = z.string().regex(/^[0-9]{6}$/, 'Enter the 6-digit code');
