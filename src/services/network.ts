import type { Unsubscribe } from './common';

export interface Network {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
