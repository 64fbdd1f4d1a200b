import type {Feature} from '../shared/handler';
import {changeItems} from './changeItems';
import {logItemAgain} from './logItemAgain';

export const itemsFeature: Feature = {callables: [changeItems, logItemAgain]};
