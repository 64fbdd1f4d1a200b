import type {Feature} from '../shared/handler';
import {closeMailroom, reopenMailroom} from './closeMailroom';
import {saveMailroom} from './saveMailroom';

export const mailroomsFeature: Feature = {callables: [saveMailroom, closeMailroom, reopenMailroom]};
