import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ItemFilter} from '@postnook/domain/items/itemFilter';
import type {ComponentType} from 'react';
import type {AlertsRoutes} from '@app/features/alerts/routes';
import type {AnalyticsRoutes} from '@app/features/analytics/routes';
import type {AuthRoutes} from '@app/features/auth/routes';
import type {ClearOutRoutes} from '@app/features/clear-out/routes';
import type {EmailsRoutes} from '@app/features/emails/routes';
import type {IntakeRoutes} from '@app/features/intake/routes';
import type {OutboundRoutes} from '@app/features/outbound/routes';
import type {PackagesRoutes} from '@app/features/packages/routes';
import type {PickupRoutes} from '@app/features/pickup/routes';
import type {RecipientsRoutes} from '@app/features/recipients/routes';
import type {RequestsRoutes} from '@app/features/requests/routes';
import type {SearchRoutes} from '@app/features/search/routes';
import type {SettingsRoutes} from '@app/features/settings/routes';
import type {ShelvesRoutes} from '@app/features/shelves/routes';
import type {StaffRoutes} from '@app/features/staff/routes';
import type {SupportRoutes} from '@app/features/support/routes';
import type {TransfersRoutes} from '@app/features/transfers/routes';

export type TabRoutes = {
  Home: undefined;
  Packages: {filter?: Partial<ItemFilter>} | undefined;
  Requests: undefined;
  Analytics: undefined;
  SettingsTab: undefined;
};

export type RootRoutes = {Tabs: NavigatorScreenParams<TabRoutes> | undefined} & AlertsRoutes &
  AnalyticsRoutes &
  ClearOutRoutes &
  EmailsRoutes &
  AuthRoutes &
  IntakeRoutes &
  OutboundRoutes &
  PackagesRoutes &
  PickupRoutes &
  RecipientsRoutes &
  RequestsRoutes &
  SearchRoutes &
  SettingsRoutes &
  ShelvesRoutes &
  StaffRoutes &
  SupportRoutes &
  TransfersRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

/** The screens that a feature adds to the root stack, by route name. */
export type ScreenMap = {[Name in keyof RootRoutes]?: ComponentType<ScreenProps<Name>>};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootRoutes {}
  }
}
