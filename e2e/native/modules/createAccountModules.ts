import { ignoreCall } from './ignoreCall';

const resolveCall = async () => {};

/** The store, the sign-in sheets and notifications. Tests script the outcomes. */
export function createAccountModules() {
  const denyPermission = async () => ({
    authorizationStatus: 0,
    ios: {},
    android: {},
  });

  return {
    StoreBilling: {
      onPurchasesChange: () => ({ remove: ignoreCall }),
      queryOffers: async () => [],
      queryPurchases: async () => [],
      acknowledgePurchase: resolveCall,
    },
    NotifeeApiModule: {
      getNotificationSettings: denyPermission,
      requestPermission: denyPermission,
      cancelNotification: resolveCall,
      cancelAllNotificationsWithIds: resolveCall,
      createChannel: resolveCall,
      createTriggerNotification: resolveCall,
      displayNotification: resolveCall,
    },
    RNAppleAuthModule: { isSupported: true, isSignUpButtonSupported: true },
    RNAppleAuthModuleAndroid: {
      isSupported: true,
      E_SIGNIN_CANCELLED_ERROR: 'E_SIGNIN_CANCELLED_ERROR',
      ResponseType: { ALL: 'ALL' },
      Scope: { EMAIL: 'EMAIL' },
      configure: ignoreCall,
    },
    RNGoogleSignin: {
      getConstants: () => ({ SIGN_IN_CANCELLED: '-5' }),
      configure: resolveCall,
      playServicesAvailable: async () => true,
      signOut: resolveCall,
    },
  };
}
