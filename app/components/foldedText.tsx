import { type ComponentProps, type ReactElement, useState } from 'react';
import { Button } from './button';
import { Text } from './text';

/** The first 240 characters or so, of a text that has at least 80 more. */
const OPENING = /^([^]{240}\S*)\s[^]{80}/;

/** A long text shows its opening words until the rest is asked for. */
export function FoldedText({
  children,
  ...rest
}: ComponentProps<typeof Text> & { children: string }): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const opening = OPENING.exec(children)?.[1];
  return (
    <>
      <Text {...rest}>{opening && !unfolded ? `${opening} …` : children}</Text>
      {opening ? (
        <Button
          kind="text"
          label={unfolded ? 'Show less' : 'Show all'}
          onPress={() => setUnfolded(!unfolded)}
        />
      ) : null}
    </>
  );
}
