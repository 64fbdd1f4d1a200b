import type {Feature} from '../shared/handler';

export const organisationsFeature: Feature = {};
