import type { TranscriptSegment } from '../../../core/jobs/result';
import { checkResult } from '../checks/checkResult';
import { type Source, sourceOfText, sourceOfTranscript } from '../checks/source';
import { joinTranscript } from '../checks/transcript';
import { noSpeech } from '../failure';
import type { Draft } from '../models/draft';
import { requireTranscriber, requireWriter, type WritingTask } from '../models/models';
import { readOutput, readOutputs } from '../store/work';
import { splitIntoSections, writeOverview, writeToFit } from './sections';
import type { Outcome, Prepared, StepContext, StepWork } from './step';

/** The output of `write` when the source is too long for it. */
interface Sectioned {
  source: Source;
  sections: string[];
}

async function readSource({ job: { workId, request } }: StepContext): Promise<Source> {
  const { parts, text, title } = await readOutput<Prepared>(workId, 'prepare');
  if (parts.length === 0) return { ...sourceOfText(text), title };

  const heard = await readOutputs<TranscriptSegment[]>(workId, 'transcribe', parts.length);
  const offsetSec = request.kind === 'audio' ? request.offsetSec : 0;
  const transcript = joinTranscript(
    parts.map((part, index) => ({ ...part, segments: heard[index]! })),
    offsetSec,
  );
  if (transcript.length === 0) throw noSpeech();
  return { ...sourceOfTranscript(transcript), title };
}

function draftsOf(
  { setup, job: { request }, signal }: StepContext,
  text: string,
  isExcerpt: boolean,
): Promise<Draft[]> {
  const task: WritingTask =
    request.kind === 'passage'
      ? { kind: 'passage', text, isExcerpt, ref: request.ref }
      : { kind: request.kind === 'question' ? 'question' : 'sermon', text, isExcerpt };
  return writeToFit(requireWriter(setup), task, signal);
}

async function conclude(
  { setup, job, signal }: StepContext,
  source: Source,
  drafts: Draft[],
): Promise<Outcome> {
  const writer = requireWriter(setup);
  const overview = await writeOverview(writer, drafts, signal);
  const engine = source.isSpoken ? `${requireTranscriber(setup).name} and ${writer.name}` : writer.name;
  return { result: { ...checkResult(job.request, source, drafts, overview), engine } };
}

export const write: StepWork = async (context) => {
  const source = await readSource(context);
  const sections = splitIntoSections(source.text, requireWriter(context.setup).maxSourceBytes);
  if (sections.length === 1) return conclude(context, source, await draftsOf(context, source.text, false));
  return {
    output: { source, sections } satisfies Sectioned,
    next: { kind: 'section', count: sections.length },
  };
};

export const writeSection: StepWork = async (context) => {
  const { sections } = await readOutput<Sectioned>(context.job.workId, 'write');
  return {
    output: await draftsOf(context, sections[context.step.index]!, true),
    next: { kind: 'combine', count: 1 },
  };
};

export const combine: StepWork = async (context) => {
  const { source, sections } = await readOutput<Sectioned>(context.job.workId, 'write');
  const drafts = await readOutputs<Draft[]>(context.job.workId, 'section', sections.length);
  return conclude(context, source, drafts.flat());
};
