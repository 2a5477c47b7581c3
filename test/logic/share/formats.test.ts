import fc from 'fast-check';
import { parseHTML } from 'linkedom';
import { marked } from 'marked';
import { AI_DISCLAIMER } from '../../../core/jobs/result';
import { asAnkiFile } from '../../../core/share/anki';
import { fileNameFor } from '../../../core/share/fileName';
import { asHtml } from '../../../core/share/html';
import { asMarkdown } from '../../../core/share/markdown';

const MARKUP = [
  ...'*_`#>-+=|~$\\[]()!&<"\'@,;:\t\n\r ',
  ...[
    '\n\n',
    '    ',
    '1. ',
    '2)',
    '---',
    '```',
    '&amp;',
    '&#42;',
    '<b>',
    '</p>',
    '<script>',
    '<!--',
    '[a](b)',
    '![a](b)',
  ],
  ...['=SUM(A1)', '\\(x\\)', '[sound:a.mp3]', '{{c1::a}}', 'grace'],
];
const anyonesText = fc
  .string({ unit: fc.constantFrom(...MARKUP), minLength: 1 })
  .filter((text) => text.trim() !== '');
const holdsForAnyText = (check) => fc.assert(fc.property(anyonesText, check), { seed: 8, numRuns: 300 });

const documentOf = (text) => ({
  title: text,
  byline: [text],
  sections: [
    {
      part: 'summary',
      blocks: [
        { kind: 'paragraph', text },
        { kind: 'list', items: [text] },
        { kind: 'entry', term: text, text },
      ],
    },
  ],
});

const bodyOf = (html) =>
  parseHTML(html.startsWith('<!DOCTYPE') ? html : `<html><body>${html}</body></html>`).document.body;
const solid = (text) => text.replace(/\s/g, '');
const tagsIn = (body) =>
  [...body.querySelectorAll(':not(p, br)')].map(({ localName }) => localName).join(' ');

test('in Markdown, anyone’s text reads back as the same text', () => {
  holdsForAnyText((text) => {
    const body = bodyOf(marked.parse(asMarkdown(documentOf(text))));
    expect(solid(body.textContent)).toBe(solid(`${text.repeat(2)}Summary${text.repeat(4)}`));
    expect(tagsIn(body)).toBe('h1 h2 ul li strong');
  });
});

test('on a PDF’s page, anyone’s text reads back as the same text', () => {
  holdsForAnyText((text) => {
    const body = bodyOf(asHtml(documentOf(text), new Map()));
    expect(solid(body.textContent)).toBe(
      solid(`${text.repeat(2)}Summary${text.repeat(4)}Made with Sundayleaf`),
    );
    expect(tagsIn(body)).toBe('header h1 h2 ul li dl dt dd footer');
  });
});

test('for Anki, a card is one row whose text is no tag, formula or comment', () => {
  holdsForAnyText((text) => {
    const file = asAnkiFile([{ id: 'card1', front: text, back: text, generated: false }]);
    const rows = file.split(/[\r\n]/).filter((line) => line && !line.startsWith('#'));
    const [front] = rows[0].split('\t');

    expect(rows).toEqual([`${front}\t${front}\tcard1`]);
    expect(solid(bodyOf(front).textContent)).toBe(solid(text));
    expect(front).not.toMatch(/(^|[,;])\s*[=+\-@]|["[{]|\\\(/);
  });
});

test('an exported card carries the disclaimer only if AI wrote it', () => {
  const card = { id: 'card1', front: 'Who wrote Romans?', back: 'Paul' };
  expect(asAnkiFile([{ ...card, generated: true }])).toContain(AI_DISCLAIMER);
  expect(asAnkiFile([{ ...card, generated: false }])).toMatch(
    /^#separator:Tab\n.*\nWho wrote Romans\?\tPaul\tcard1\n$/s,
  );
});

test.each([
  ['God’s plan: John 3:16', 'Gods plan John 3 16.md'],
  ['../../etc/50% #1?', 'etc 50 1.md'],
  ['🙏', 'Note.md'],
  ['은'.repeat(500), `${'은'.repeat(60)}.md`],
])('a file is named safely after the title %#', (title, name) => {
  expect(fileNameFor(title, 'md')).toBe(name);
});
