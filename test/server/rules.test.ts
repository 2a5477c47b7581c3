import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { EMULATORS } from '../../dev/addresses';

const OPERATIONS = {
  get: (db, path) => db.doc(path).get(),
  list: (db, path) => db.doc(path).parent.get(),
  listAcrossUsers: (db, path) => db.collectionGroup(db.doc(path).parent.id).get(),
  update: (db, path) => db.doc(path).update({ plan: 'plus', role: 'operator' }),
  delete: (db, path) => db.doc(path).delete(),
  create: (db, path) => db.doc(path).set({ plan: 'plus', role: 'operator' }),
};

/** Whatever is not listed must be denied. */
const ALLOWED = {
  'users/ruth': { owner: ['get'] },
  'users/ruth/jobs/one': { owner: ['get', 'list', 'delete'] },
  'users/ruth/locks/admission': {},
  'service/notice': { owner: ['get'], stranger: ['get'] },
  'service/other': {},
  'work/one': {},
  'work/one/chunks/one': {},
  'work/one/steps/one': {},
  'ledger/ruth': {},
  'ledger/ruth/charges/one': {},
  'pools/today': {},
};

let environment;
let callers;

beforeAll(async () => {
  setLogLevel('silent');
  // A project of its own, so that these documents fire no triggers.
  const firestore = { ...EMULATORS.firestore, rules: readFileSync('firestore.rules', 'utf8') };
  environment = await initializeTestEnvironment({ projectId: 'demo-rules', firestore });
  callers = {
    owner: environment.authenticatedContext('ruth').firestore(),
    stranger: environment.authenticatedContext('orpah', { role: 'operator', plan: 'plus' }).firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

const isAllowed = (attempt) =>
  attempt.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

test.each(Object.entries(ALLOWED))('%s allows exactly %j', async (path, expected) => {
  const allowed = {};
  await environment.withSecurityRulesDisabled(async (context) => {
    const stored = context.firestore().doc(path);
    for (const [caller, db] of Object.entries(callers)) {
      for (const [name, operation] of Object.entries(OPERATIONS)) {
        await (name === 'create' ? stored.delete() : stored.set({ uid: 'ruth', plan: 'free' }));
        if (await isAllowed(operation(db, path))) (allowed[caller] ??= []).push(name);
      }
    }
  });
  expect(allowed).toEqual(expected);
});

test('the owner may delete a job that never arrived', async () => {
  expect(await isAllowed(callers.owner.doc('users/ruth/jobs/lost').delete())).toBe(true);
});
