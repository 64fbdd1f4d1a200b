import type {ClearOutAction} from '@postnook/domain/clearOut/exclusion';
import type {ItemCriteria} from '@postnook/domain/items/itemFilter';
import type {ScreenMap} from '@app/navigation/routes';
import {ClearOutScreen} from './screens/ClearOutScreen';

export type ClearOutRoutes = {ClearOut: {criteria: ItemCriteria; action: ClearOutAction}};

export const clearOutScreens: ScreenMap = {ClearOut: ClearOutScreen};
