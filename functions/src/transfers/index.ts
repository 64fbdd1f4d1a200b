import type {Feature} from '../shared/handler';
import {transferItems} from './transferItems';

export const transfersFeature: Feature = {callables: [transferItems]};
