import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package's React Native build exports this, and its one set of types leaves it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
