import { correctionOf } from '../../../core/notes/correction';
import { formatRef } from '../../../core/scripture/passageRef';
import { ref } from '../../support/bible';

const RESULT = {
  transcript: [
    { text: 'Turn to Luke 15.', startSec: 0 },
    { text: 'Look at verse 13.', startSec: 60 },
    { text: 'Now verse 20.', startSec: 90 },
    { text: 'Back in verse 13 he left.', startSec: 120 },
  ],
  references: [
    { ...ref('LUK', 15, 13), origin: 'source', atSec: 61 },
    { ...ref('LUK', 15, 20), origin: 'source', atSec: 91 },
  ],
};

test.each([
  [1, 'Look at verse 30.', ['Luke 15:30 at 60', 'Luke 15:20 at 91', 'Luke 15:13 at 120']],
  [0, 'Turn to Luke 16.', ['Luke 16:13 at 60', 'Luke 16:20 at 90']],
  [2, '', ['Luke 15:13 at 61']],
  [0, 'Please turn to Luke 15.', ['Luke 15:13 at 61', 'Luke 15:20 at 91']],
])('line %i corrected to %j is read with the lines around it', (index, text, expected) => {
  const { references } = correctionOf(RESULT, { part: 'transcript', index }, text);
  expect(references.map((one) => `${formatRef(one)} at ${one.atSec}`)).toEqual(expected);
});
