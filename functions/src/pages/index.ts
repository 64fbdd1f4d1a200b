import type {Feature} from '../shared/handler';

export const pagesFeature: Feature = {};
