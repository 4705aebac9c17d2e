export const ENTITLEMENTS_COLLECTION = 'entitlements';
export const PLUS_PRODUCTS = ['monthly', 'annual', 'lifetime'] as const;

export const DAY_MS = 24 * 60 * 60 * 1000;
export const TRIAL_DAYS = 14;
export const TRIAL_REMINDER_DAYS = 3;

// Counted from the lapse.
export const READ_ONLY_DAYS = 30;
export const DELETION_NOTICE_DAYS = 335;
export const RETENTION_DAYS = 365;
