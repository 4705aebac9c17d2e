import type { AppThunk } from '@shared/lib/store/types';
import type { IdentityProvider } from '@shared/services/identity/types';

export type Account = {
  uid: string;
  provider: IdentityProvider;
  /** `null` when the provider did not share it. */
  email: string | null;
};

/** The Firebase user. `account` is `null` for an anonymous, paired device. */
export type AuthUser = { uid: string; account: Account | null };

declare module '@shared/lib/store/types' {
  interface AppDependencies {
    /** Sends this device's purchase proofs to the server for the current uid. */
    submitPurchases: () => AppThunk<Promise<void>>;
  }
}
