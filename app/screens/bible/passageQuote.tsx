import type { ReactElement } from 'react';
import type { PassageRef } from '../../../core/scripture/passageRef';
import { FoldedText } from '../../components/foldedText';
import { Text } from '../../components/text';
import { usePassageText } from '../../store/bible';

interface Props {
  passage: PassageRef;
  /** Without it, a long passage is folded. */
  numberOfLines?: number;
}

/** A passage's words from the bundled Bible, with the reason for any that are missing. */
export function PassageQuote({ passage, numberOfLines }: Props): ReactElement {
  const { data, isError } = usePassageText(passage);
  const remark = isError ? 'The Bible couldn’t be opened.' : data?.remark;
  const Words = numberOfLines ? Text : FoldedText;
  return (
    <>
      <Words variant="scripture" tone="scripture" numberOfLines={numberOfLines}>
        {data?.text ?? ' '}
      </Words>
      {remark ? (
        <Text variant="meta" tone="hint">
          {remark}
        </Text>
      ) : null}
    </>
  );
}
