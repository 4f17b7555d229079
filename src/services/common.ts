export type Unsubscribe = () => void;

/** `undetermined` means that a request would still show the system prompt. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';
