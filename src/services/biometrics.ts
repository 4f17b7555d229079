/** Android does not say which sensor it has, and reports `generic`. */
export type BiometryType = 'face' | 'fingerprint' | 'generic';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** Resolves to null when the device has no sensor or no enrolment. */
  getBiometryType(): Promise<BiometryType | null>;
  /** Replaces the key pair and resolves to the public key as base64 SPKI. */
  createKey(): Promise<string>;
  deleteKey(): Promise<void>;
  /**
   * Shows the system prompt and resolves to the base64 RSA PKCS#1 v1.5 SHA-256
   * signature of `message`, or to null after a cancellation or any failure.
   */
  signMessage(message: string, prompt: BiometricPrompt): Promise<string | null>;
}
