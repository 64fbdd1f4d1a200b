import type {ScreenMap} from '@app/navigation/routes';
import {OutboundDraftsScreen} from './screens/OutboundDraftsScreen';
import {OutboundReviewScreen} from './screens/OutboundReviewScreen';
import {OutboundScreen} from './screens/OutboundScreen';

export type OutboundRoutes = {Outbound: undefined; OutboundDrafts: undefined; OutboundReview: {itemId: string}};

export const outboundScreens: ScreenMap = {
  Outbound: OutboundScreen,
  OutboundDrafts: OutboundDraftsScreen,
  OutboundReview: OutboundReviewScreen,
};
