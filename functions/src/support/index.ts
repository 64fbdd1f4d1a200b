import type {Feature} from '../shared/handler';

export const supportFeature: Feature = {};
