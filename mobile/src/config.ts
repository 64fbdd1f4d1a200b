import {DEFAULT_FUNCTIONS_REGION} from '@postnook/domain/shared/cloudFunctions';
import {z} from 'zod';
import type {AppConfig} from '@app/device/createDeviceServices';

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string().min(1),
  EXPO_PUBLIC_PRIVACY_POLICY_URL: z.url({protocol: /^https$/}),
  EXPO_PUBLIC_FUNCTIONS_REGION: z.string().optional(),
  EXPO_PUBLIC_SENTRY_DSN: z.union([z.url(), z.literal('')]).optional(),
});

export function parseAppConfig(environment: Record<string, string | undefined>): AppConfig {
  const {data, error} = environmentSchema.safeParse(environment);
  if (error)
    throw new Error(`Missing or invalid configuration: ${error.issues.map(issue => issue.path[0]).join(', ')}`);
  return {
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
      functionsRegion: data.EXPO_PUBLIC_FUNCTIONS_REGION || DEFAULT_FUNCTIONS_REGION,
    },
    privacyPolicyUrl: data.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    sentryDsn: data.EXPO_PUBLIC_SENTRY_DSN || undefined,
  };
}
