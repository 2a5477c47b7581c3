import type { ReactElement } from 'react';
import { Section } from '../../components/section';
import { Text } from '../../components/text';

/** Paragraphs under their headings. */
export function Topics({ topics }: { topics: Record<string, string[]> }): ReactElement[] {
  return Object.entries(topics).map(([title, paragraphs]) => (
    <Section key={title} title={title}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} tone="hint">
          {paragraph}
        </Text>
      ))}
    </Section>
  ));
}
