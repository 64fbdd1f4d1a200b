import type {Feature} from '../shared/handler';
import {putMedia} from './putMedia';

export const mediaFeature: Feature = {callables: [putMedia]};
