import type {Feature} from '../shared/handler';

export const notificationsFeature: Feature = {};
