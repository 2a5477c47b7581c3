import { customAlphabet } from 'nanoid/non-secure';

/** Lower case only, since ids name files and some file systems ignore case. An id is no secret. */
export const newId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20);
