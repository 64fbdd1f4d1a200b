import type {Feature} from '../shared/handler';

export const analyticsFeature: Feature = {};
