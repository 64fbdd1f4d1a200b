import type {Feature} from '../shared/handler';

export const intakeFeature: Feature = {};
