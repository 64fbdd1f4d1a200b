import type {ScreenMap} from '@app/navigation/routes';
import {CourierHandoverScreen} from './screens/CourierHandoverScreen';
import {OutboundReviewScreen} from './screens/OutboundReviewScreen';
import {OutboundScreen} from './screens/OutboundScreen';
import {WaitingParcelsScreen} from './screens/WaitingParcelsScreen';

export type OutboundRoutes = {
  Outbound: undefined;
  WaitingParcels: undefined;
  CourierHandover: {carrier: string | null};
  OutboundReview: {itemId: string};
};

export const outboundScreens: ScreenMap = {
  Outbound: OutboundScreen,
  WaitingParcels: WaitingParcelsScreen,
  CourierHandover: CourierHandoverScreen,
  OutboundReview: OutboundReviewScreen,
};
