import type {Feature} from '../shared/handler';

export const requestsFeature: Feature = {};
