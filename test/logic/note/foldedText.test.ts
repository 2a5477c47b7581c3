import fc from 'fast-check';
import { typeInto } from '../../../core/notes/foldedText';

test('the note stays whole and the field small, whether or not the field accepts each fold', () => {
  const paragraph = fc.record({ words: fc.integer({ min: 1, max: 150 }), keyComesFirst: fc.boolean() });
  fc.assert(
    fc.property(fc.array(paragraph, { minLength: 30, maxLength: 80 }), (paragraphs) => {
      let text = { earlier: '', shown: '' };
      let [field, typed] = ['', ''];
      for (const { words, keyComesFirst } of paragraphs) {
        for (const keys of ['amen '.repeat(words), '\n']) {
          typed += keys;
          text = typeInto(text, (field += keys));
          if (!keyComesFirst) field = text.shown;
          expect(text.earlier + text.shown).toBe(typed);
        }
        expect(text.shown.length).toBeLessThan(5000);
      }
    }),
    { seed: 23, numRuns: 30 },
  );
});

test('an edit above the end never folds the text away from under the caret', () => {
  const shown = 'A line of notes\n'.repeat(1000);
  expect(typeInto({ earlier: '', shown }, `New\n${shown}`).earlier).toBe('');
});
