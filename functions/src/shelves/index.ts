import type {Feature} from '../shared/handler';
import {countShelfItems} from './countShelfItems';
import {finishShelfCheck} from './finishShelfCheck';
import {renameShelf} from './renameShelf';

export const shelvesFeature: Feature = {callables: [countShelfItems, finishShelfCheck, renameShelf]};
