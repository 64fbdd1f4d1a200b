import type {Feature} from '../shared/handler';
import {servePages} from './servePages';

export const pagesFeature: Feature = {httpHandlers: [servePages]};
