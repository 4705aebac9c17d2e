import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { readRequiredVariable } from './readRequiredVariable';
import type { GoogleCredential } from './types';

export async function requestGoogleCredential(): Promise<GoogleCredential | null> {
  GoogleSignin.configure({
    webClientId: readRequiredVariable('INKSPRIG_GOOGLE_WEB_CLIENT_ID'),
    iosClientId:
      Platform.OS === 'ios'
        ? readRequiredVariable('INKSPRIG_GOOGLE_IOS_CLIENT_ID')
        : undefined,
  });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // Firebase holds the session. Without this call, the next sign-in would
  // reuse the same Google account and skip the account chooser.
  await GoogleSignin.signOut();
  if (!response.data.idToken) {
    throw new Error('GoogleSignin.signIn returned no idToken');
  }
  return { provider: 'google', idToken: response.data.idToken };
}
