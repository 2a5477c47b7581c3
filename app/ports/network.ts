import type { Unsubscribe } from './device';

/** `other` is mobile data, or a link whose kind the system does not tell. */
export type Connection = 'none' | 'wifi' | 'other';

/** What the system believes. It is only a hint: a request may get through with `none`, and fail with `wifi`. */
export interface Network {
  current(): Promise<Connection>;
  onChange(listener: (connection: Connection) => void): Unsubscribe;
}
