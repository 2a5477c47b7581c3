import type { PassageRef } from '../../../core/scripture/passageRef';
import type { Context } from '../context';

export async function addCardForVerse(context: Context, passage: PassageRef): Promise<void> {} // SCAFFOLD
