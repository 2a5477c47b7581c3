/** Forms that no suffix rule reaches, each group led by the plain word. */
const IRREGULAR = `
  arise arose arisen, awake awoke, bear bore borne, begin began begun, behold beheld, bind bound,
  break broke broken brake, bring brought, brother brethren, build built, buy bought buying, catch caught,
  child children, choose chose chosen, come came, cry cried cries crieth, die died dies dieth dying,
  do does doth doeth dost doest, draw drew drawn, drink drank, drive drove driven, dwell dwelt, eat ate eaten,
  fall fell fallen, feed fed, fight fought, find found, flee fled fleeth, fly flew flies flieth, foot feet,
  forget forgot forgotten, forgive forgave forgiven, forsake forsook forsaken, give gave given,
  go goes goeth goest went gone, grow grew grown, have has hath hast, hear heard, hide hid hidden, hold held,
  keep kept, kneel knelt, know knew known, lead led, lose lost, make made, man men, ox oxen, pay paid,
  overcome overcame, rise risen, run ran, say said saith, see seen seeth seest, seek sought, sell sold,
  send sent, shake shook shaken, shine shone, sing sang sung, sit sat, slay slew slain, sleep slept, sow sown,
  speak spoke spoken spake, stand stood, steal stole stolen, swear swore sworn sware, take took taken,
  teach taught, tell told, thief thieves, think thought, tooth teeth, try tried tries trieth,
  understand understood, weep wept, wife wives, wolf wolves, write wrote written`;

const PLAIN_WORDS = new Map(
  IRREGULAR.split(',').flatMap((group) => {
    const [plain, ...forms] = group.trim().split(' ');
    return forms.map((form) => [form, plain!] as const);
  }),
);

/** An old verb ending becomes "-ing", from which the stemmer finds the root: "loveth", "sitteth", "lovedst". */
const modernize = (word: string): string =>
  word
    .replace(/^shew/, 'show')
    .replace(/(?<=.{3})our/, 'or')
    .replace(/(?<=.{3})(eth|est|edst)$/, 'ing');

/** Another form of the same word that the Porter stemmer would not connect with it, or else the word itself. */
export const relatedForm = (word: string, archaic: boolean): string =>
  PLAIN_WORDS.get(word) ?? (archaic ? modernize(word) : word);
