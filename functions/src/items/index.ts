import type {Feature} from '../shared/handler';

export const itemsFeature: Feature = {};
