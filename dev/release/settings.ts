/** Valid settings that name no real project, for checking the production app's build. */
export const PLACEHOLDER_APP_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'placeholder',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-placeholder',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'placeholder',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://provider.example/privacy',
};
