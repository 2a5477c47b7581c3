import { once } from 'es-toolkit/function';
import { termOf } from '../scripture/scan/terms';

/** Words of today's translations, each followed by those that the bundled ones tend to have in its place. */
const OLDER_WORDS = `
  abandon forsake, accept receive, advice counsel, afraid fear, alive living, amazed marveled astonished,
  ancestors fathers, anger wrath, angry anger wrath, anxiety anxious worries care, anxious worries careful,
  anyone whoever, anything nothing, awe fear, became made, beyond above, boast glory, brokenhearted broken,
  capture take, carry bear, chosen elect, clothe put, close near, compassion mercy, complete perfect finish,
  confidence assurance boldness, consider count, crowd multitude, crushed bruised contrite, dark shadow,
  decrees statutes, deeds works, desire lust will, discipline chasten, discouraged dismayed, drive cast,
  each one every, encourage exhort comfort, equip furnish, eternal everlasting, everyone whoever all,
  everything all, faithfulness truth, festival feast, filled full, foreigner stranger, forever everlasting,
  generous liberal, gentle meek soft, gentleness meekness, godly righteous, greed covetousness, guard keep,
  guide lead, happy blessed, harm evil, hardship affliction, harvest reap, heal whole, honest just, hope wait,
  human man, humble lowly meek, hurt harm, immorality fornication, insult reproach, intend meant, joyful rejoice,
  kind gentle, listen hear, meet supply, message word, miracle sign, mountains hills, nations gentiles,
  need lack, never not, obey keep, overflow abound, path way, patience longsuffering, people men,
  perseverance patience endurance, person man, plan thought purpose, plant sow, pleasing acceptable,
  powerful mighty, protect keep preserve, proud puffed, provide supply, pure clean, purify cleanse, pursue follow,
  quick swift, record account, remain abide, rescue deliver, respect honor fear, right righteous, rooms homes,
  sad sorrow, serve minister, share partake, sinful flesh, sins iniquities transgressions, sky heaven,
  slave servant, soar mount, start begin, steadfast kindness, store lay, strong mighty, suffering affliction,
  teaching doctrine, test try prove, trial temptation, trouble tribulation, truly certainly, unfailing kindness,
  want desire, weary labor faint, worry anxious, worship serve, worthless vain, wounds stripes, wrong evil`;

const byTerm = once(
  () =>
    new Map(
      OLDER_WORDS.split(',').map((group) => {
        const [word = '', ...older] = group.trim().split(' ');
        return [termOf(word), older];
      }),
    ),
);

export const olderWordsFor = (word: string): string[] => byTerm().get(termOf(word)) ?? [];
