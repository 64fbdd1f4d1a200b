import type {Feature} from '../shared/handler';

export const staffFeature: Feature = {};
