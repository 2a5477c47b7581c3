import type { ReactElement } from 'react';
import type { PassageRef } from '../../../core/scripture/passageRef';
import { Text } from '../../components/text';
import { usePassageText } from '../../store/bible';

interface Props {
  passage: PassageRef;
  numberOfLines?: number;
}

/** A passage's words from the bundled Bible, with the reason for any that are missing. */
export function PassageQuote({ passage, numberOfLines }: Props): ReactElement {
  const { data, isError } = usePassageText(passage);
  const remark = isError ? 'The Bible couldn’t be opened.' : data?.remark;
  return (
    <>
      <Text variant="scripture" tone="scripture" numberOfLines={numberOfLines}>
        {data?.text ?? ' '}
      </Text>
      {remark ? (
        <Text variant="meta" tone="hint">
          {remark}
        </Text>
      ) : null}
    </>
  );
}
