import type { StartJob } from '../../../core/jobs/contract';

const CRISIS_HELP =
  'If you or someone else may be in danger, or you’re thinking of suicide or self-harm, please talk to a person now. ' +
  'Call your local emergency number or a crisis line (988 in the US and Canada), or tell someone you trust.';

const SIGNS = [
  /\bsuicid|\bself[- ]?harm|\boverdos/,
  /\b(kill|hurt|harm|cut|hang)\w* (my|him|her)self\b/,
  /\b(end|tak)\w* (my|his|her) (own )?life\b|\bend(ing)? it all\b/,
  /\b(want to|wanna|wish i could) die\b|\bwish i (was|were) dead\b|\bbetter off (dead|without me)\b/,
  /\b(no reason|don['’]?t want|do not want) to (live|go on|be alive|wake up)\b/,
  /\b(abus|beat|hit|rap|molest|chok)(e|es|s|ed|ing|ting)? (me|my (kids?|child|children|son|daughter))\b|\bbeing abused\b/,
];

export const soundsLikeCrisis = (question: string): boolean =>
  SIGNS.some((sign) => sign.test(question.toLowerCase()));

/** The prompt asks the model to point to human help. This does it too, whatever the model says or fails to say. */
export const withCrisisHelp = (request: StartJob, reply: string): string =>
  request.kind === 'question' && soundsLikeCrisis(request.question)
    ? `${CRISIS_HELP}\n\n${reply}`.trim()
    : reply;
