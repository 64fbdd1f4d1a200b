import type {Feature} from '../shared/handler';

export const pickupsFeature: Feature = {};
