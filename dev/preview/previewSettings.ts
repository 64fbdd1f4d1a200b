/** What an automated run sets on `window` before the preview starts. */
export interface PreviewSettings {
  functionsPort?: number;
  login?: {email: string; password: string};
  biometrics?: {kind: 'face' | 'fingerprint'; results: string[]};
}

declare global {
  interface Window {
    previewSettings?: PreviewSettings;
  }
}
