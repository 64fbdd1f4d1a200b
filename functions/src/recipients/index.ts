import type {Feature} from '../shared/handler';

export const recipientsFeature: Feature = {};
