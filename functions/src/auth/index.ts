import type {Feature} from '../shared/handler';

export const authFeature: Feature = {};
