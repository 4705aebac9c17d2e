type EnvironmentVariableName =
  | 'INKSPRIG_APPLE_REDIRECT_URI'
  | 'INKSPRIG_APPLE_SERVICES_ID'
  | 'INKSPRIG_FIREBASE_API_KEY'
  | 'INKSPRIG_FIREBASE_APP_ID'
  | 'INKSPRIG_FIREBASE_PROJECT_ID'
  | 'INKSPRIG_GOOGLE_IOS_CLIENT_ID'
  | 'INKSPRIG_GOOGLE_WEB_CLIENT_ID';

/** Build-time variables, described in `.env.example`. A value may be empty. */
export type Environment = Partial<Record<EnvironmentVariableName, string>>;
