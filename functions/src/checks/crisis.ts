import type { StartJob } from '../../../core/jobs/contract';

const CRISIS_HELP =
  'If you or someone else may be in danger, or you’re thinking of suicide or self-harm, please talk to a person now. ' +
  'Call your local emergency number or a crisis line (988 in the US and Canada), or tell someone you trust.';

const SIGNS = [
  /\bsuicid|\bself[- ]?harm|\boverdos|\bunalive/,
  /\b(kill|hurt|harm|cut|hang|shoot|drown|poison|starv)\w* (my|him|her) ?self\b/,
  /\b(end|tak)\w* (my|his|her) (own )?life\b|\bend(ing)? (it all|things(?! with))\b/,
  /\b(tak|took|swallow)\w* (all|a bottle|too many)\b.{0,20}\bpills\b|\bpills\b.{0,40}\btake them all\b/,
  /\b(want to|wanna|wish i could) die\b|\bbetter off (dead|without me)\b/,
  /\bwish i('?d| had| was| were) (dead|never (been )?born)\b|\b(not|isn'?t) worth living\b/,
  /\b(no reason|don'?t want|do not want) to (live(?! (in|for|like)\b)|go on|be alive|wake up|be here any ?more)\b/,
  /\b(can'?t|cannot) (go on(?! (an?|the)\b)|take (it|this) any ?more)\b|\bnothing to live for\b/,
  /\b(abus|beat|hit|rap|molest|chok|strangl|assault|kill)(e|es|s|ed|ing|ting)? (me|my (kids?|child|children|son|daughter))\b/,
  /\b(being|i was|i am|i'?m|been) (sexually )?(abused|raped|molested|assaulted)\b/,
  /\babusive\b|\bdomestic (violence|abuse)\b|\b(not|don'?t feel) safe at home\b/,
  /\b(dad|father|uncle|brother|teacher|coach|he) (touches|touched|keeps touching) me\b/,
];

/** How people speak of a verse that moved or puzzled them. */
const FIGURES_OF_SPEECH = /\b(it|this|verse|passage|sermon|psalm) (really |just )?(hits?|beats) me\b/g;

export function soundsLikeCrisis(question: string): boolean {
  const said = question.toLowerCase().replaceAll('’', "'").replace(FIGURES_OF_SPEECH, '');
  return SIGNS.some((sign) => sign.test(said));
}

/** The prompt asks the model to point to human help. This does it too, whatever the model says or fails to say. */
export const withCrisisHelp = (request: StartJob, reply: string): string =>
  request.kind === 'question' && soundsLikeCrisis(request.question)
    ? `${CRISIS_HELP}\n\n${reply}`.trim()
    : reply;
