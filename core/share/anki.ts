import { AI_DISCLAIMER } from '../jobs/result';

export interface AnkiCard {
  id: string;
  front: string;
  back: string;
  generated: boolean;
}

/** With these, Anki needs no settings chosen, and a second import updates cards instead of doubling them. */
const HEADERS = ['#separator:Tab', '#html:true', '#notetype:Basic', '#tags:sundayleaf', '#guid column:3'];

/** What HTML, Anki's own tags and comments, or a spreadsheet's formulas would act on. */
const ACTIVE = /[&<>"#[{=+@]|\B-/g;

const asField = (text: string): string =>
  text
    .trim()
    .replace(ACTIVE, (character) => `&#${character.charCodeAt(0)};`)
    // MathJax reads the finished page, where only a tag can part a backslash from its bracket.
    .replaceAll('\\', '<span>\\</span>')
    .replace(/\r\n?|\n/g, '<br>')
    .replaceAll('\t', ' ');

/** The text of a file for Anki's File > Import. */
export function asAnkiFile(cards: AnkiCard[]): string {
  const rows = cards.map(({ id, front, back, generated }) => {
    const disclaimer = generated ? `<br><br><small>${AI_DISCLAIMER}</small>` : '';
    return [asField(front), asField(back) + disclaimer, asField(id)].join('\t');
  });
  return [...HEADERS, ...rows, ''].join('\n');
}
