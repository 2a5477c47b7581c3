import { range, sortBy, uniq, uniqBy } from 'es-toolkit';
import type { StartJob } from '../../../core/jobs/contract';
import type { JobResult } from '../../../core/jobs/result';
import { noSermon, noSpeech } from '../failure';
import type { Draft } from '../models/draft';
import { type FoundQuote, quoteFinder } from './citations';
import { withCrisisHelp } from './crisis';
import { checkReferences } from './references';
import type { Source } from './source';
import { countWords, lettersOf, tidySpaces } from './words';

const MOST = { takeaways: 8, flashcards: 12, insights: 5, prompts: 5 };
const MAX_TITLE_LENGTH = 120;

/** A sermon shorter than this has too little in it to reflect on, whatever a model makes of it. */
const FEWEST_WORDS_TO_REFLECT_ON = 50;

/**
 * Up to `count` items, with every section's best before any section's second.
 * Where a round has more than there is room for, they are taken evenly from the first section to the last.
 */
function takeEvenly<Item>(sections: Item[][], count: number, keyOf: (item: Item) => string): Item[] {
  let taken: Item[] = [];
  for (let rank = 0; taken.length < count && sections.some((items) => rank < items.length); rank++) {
    const ranked = sections.flatMap((items) => items.slice(rank, rank + 1));
    const fresh = uniqBy([...taken, ...ranked], (item) => lettersOf(keyOf(item))).slice(taken.length);
    const room = Math.min(count - taken.length, fresh.length);
    const stride = (fresh.length - 1) / Math.max(1, room - 1);
    taken = [...taken, ...range(room).map((place) => fresh[Math.round(place * stride)]!)];
  }
  return taken;
}

/** Makes the note from what a writer drafted for each section, keeping only what the source bears out. */
export function checkResult(request: StartJob, source: Source, drafts: Draft[], overview: Draft): JobResult {
  const isSermon = request.kind === 'audio' || request.kind === 'link';
  const sections = drafts.filter(({ material }) => material === 'teaching');
  if (source.isSpoken && drafts.every(({ material }) => material === 'music')) throw noSpeech();
  if (!source.isSpoken && sections.length === 0) throw noSermon();

  const findQuote = quoteFinder(source);
  function cited<Claim extends { quote: string }>(
    claimsOf: (draft: Draft) => Claim[],
    count: number,
    keyOf: (claim: Claim) => string,
  ): (Claim & Partial<FoundQuote>)[] {
    const supported = sections.map((draft) =>
      claimsOf(draft)
        .map((claim) => ({ ...claim, ...(request.kind === 'question' ? null : findQuote(claim.quote)) }))
        .filter(({ citation }) => citation || !isSermon),
    );
    return sortBy(takeEvenly(supported, count, keyOf), [({ position }) => position ?? Infinity]);
  }

  const takeaways = cited(
    (draft) => draft.takeaways.filter(({ text }) => text),
    MOST.takeaways,
    ({ text }) => text,
  );
  const cards = cited(
    (draft) => draft.flashcards.filter(({ front, back }) => front && back),
    MOST.flashcards,
    ({ front }) => front,
  );
  const offered = takeEvenly(
    sections.map(({ references }) => references),
    Infinity,
    (ref) => JSON.stringify(ref),
  );
  const insights = takeEvenly(
    sections.map((draft) => draft.insights.filter(Boolean)),
    MOST.insights,
    String,
  );
  const prompts = uniq(overview.prompts.filter(Boolean)).slice(0, MOST.prompts);
  const isSlight = isSermon && countWords(source.text) < FEWEST_WORDS_TO_REFLECT_ON;

  return {
    title: tidySpaces(source.title || overview.title).slice(0, MAX_TITLE_LENGTH) || undefined,
    summary: withCrisisHelp(request, overview.summary) || undefined,
    takeaways: takeaways.map(({ text }) => text),
    takeawayCitations: takeaways.map(({ citation }) => citation ?? null),
    transcript: isSermon ? source.segments : [],
    references: checkReferences(source, offered, request.kind === 'passage' ? request.ref : undefined),
    flashcards: cards.map(({ front, back, citation }) => ({ front, back, citation })),
    ...(isSlight
      ? { insights: [], prompts: [] }
      : { insights, prompts, prayer: overview.prayer || undefined }),
  };
}
