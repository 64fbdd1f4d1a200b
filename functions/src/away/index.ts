import type {Feature} from '../shared/handler';
import {setAway} from './setAway';

export const awayFeature: Feature = {callables: [setAway]};
