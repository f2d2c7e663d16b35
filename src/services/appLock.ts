/** `unavailable` means that the phone cannot check its owner, such as when it has no passcode. */
export type AuthenticationResult = 'authenticated' | 'rejected' | 'unavailable';

export interface AppLock {
  /** Shows the system's biometric or passcode prompt. Never rejects, and stores nothing. */
  authenticate(promptTitle: string): Promise<AuthenticationResult>;
}
