import { customType, integer, text } from 'drizzle-orm/sqlite-core';
import { newId } from '../../../core/ids';
import { packRef, type PassageRef, unpackRef } from '../../../core/scripture/passageRef';

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle's row types come from what it infers here. */
export const idColumn = () => text().primaryKey().$defaultFn(newId);

/** Milliseconds since 1970, as a number: rows of plain values are compared cheaply between reads. */
export const timeColumn = () => integer();

/** A passage as its packed integer, so that one index finds all rows of a chapter or a book. */
export const refColumn = customType<{ data: PassageRef; driverData: number }>({
  dataType: () => 'integer',
  toDriver: packRef,
  fromDriver: unpackRef,
});
