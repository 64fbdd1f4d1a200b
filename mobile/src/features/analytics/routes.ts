import type {ScreenMap} from '@app/navigation/routes';
import {MonthlyReportScreen} from './screens/MonthlyReportScreen';

export type AnalyticsRoutes = {
  /** Without `month`, the report opens at the last complete month. */
  MonthlyReport: {month?: string; mailroomId: string | null};
};

export const analyticsScreens: ScreenMap = {MonthlyReport: MonthlyReportScreen};
