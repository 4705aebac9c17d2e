type IdentityErrorReason = 'popupBlocked' | 'providerNotConfigured';

export class IdentityError extends Error {
  constructor(
    readonly reason: IdentityErrorReason,
    message: string,
  ) {
    super(message);
    this.name = 'IdentityError';
  }
}
