import { type Draft, EMPTY_DRAFT } from '../models/draft';
import { OverflowError, type Writer, type WritingTask } from '../models/models';

/** Text this short overflows only because something else is wrong, and halving it again would not help. */
const SHORTEST_TO_HALVE = 1500;

/** Where a text may be cut, best first: between paragraphs, sentences, words, characters. */
const BREAKS = [/\n/g, /[.!?。]["”’)]*\s/g, /\s/g, /./gsu];

/** The break nearest before `target`, unless a worse kind is much nearer. */
function breakBefore(text: string, target: number): number {
  const from = Math.floor(target * 0.8);
  const ends = (pattern: RegExp): number[] =>
    [...text.slice(from, target + 1).matchAll(pattern)].map((match) => from + match.index + match[0].length);
  return BREAKS.map((pattern) => ends(pattern).findLast((end) => end <= target)).find(Boolean) ?? target;
}

/** The whole text in sections of about equal length, none over `maxBytes`. */
export function splitIntoSections(text: string, maxBytes: number): string[] {
  const sections: string[] = [];
  let rest = text;
  for (let bytes = Buffer.byteLength(text); bytes > maxBytes; bytes -= Buffer.byteLength(sections.at(-1)!)) {
    // Cuts fall a little short of their target, so aiming a little past an even share avoids a scrap at the end.
    const share = Math.min(maxBytes, (1.1 * bytes) / Math.ceil(bytes / maxBytes));
    const end = breakBefore(rest, new TextEncoder().encodeInto(rest, new Uint8Array(share)).read);
    sections.push(rest.slice(0, end));
    rest = rest.slice(end);
  }
  return [...sections, rest];
}

/** One draft, or one for each half of the text if the model turns out to hold less than it was said to. */
export async function writeToFit(writer: Writer, task: WritingTask, signal: AbortSignal): Promise<Draft[]> {
  try {
    const draft = await writer.write(task, signal);
    // Only of a sermon is it an open question whether the material is what it was sent as.
    return [task.kind === 'sermon' ? draft : { ...draft, material: 'teaching' }];
  } catch (error) {
    if (!(error instanceof OverflowError) || task.text.length < SHORTEST_TO_HALVE) throw error;
    return writeEach(writer, task, splitIntoSections(task.text, Buffer.byteLength(task.text) * 0.6), signal);
  }
}

async function writeEach(
  writer: Writer,
  task: WritingTask,
  texts: string[],
  signal: AbortSignal,
): Promise<Draft[]> {
  const drafts: Draft[] = [];
  for (const text of texts)
    drafts.push(...(await writeToFit(writer, { ...task, text, isExcerpt: texts.length > 1 }, signal)));
  return drafts;
}

/** The title, summary, prompts and prayer for a whole source, from those of its sections, in rounds if need be. */
export async function writeOverview(writer: Writer, drafts: Draft[], signal: AbortSignal): Promise<Draft> {
  const summarized = drafts.filter(({ material, summary }) => material === 'teaching' && summary);
  if (summarized.length <= 1)
    return summarized[0] ?? drafts.find(({ material }) => material === 'teaching') ?? EMPTY_DRAFT;

  const text = summarized.map(({ summary }) => summary.replace(/\s+/g, ' ')).join('\n');
  const task: WritingTask = { kind: 'overview', text, isExcerpt: false };
  const fewer = await writeEach(writer, task, splitIntoSections(text, writer.maxSourceBytes), signal);
  // A model that drops or never shortens its summaries would lose a section or go round for ever.
  if (fewer.length >= summarized.length || fewer.some(({ summary }) => !summary))
    return { ...summarized[0]!, summary: text };
  return writeOverview(writer, fewer, signal);
}
