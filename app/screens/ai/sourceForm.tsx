import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/button';
import type { FieldProps } from '../../components/field';
import { FormField } from '../../components/formField';
import { Text } from '../../components/text';
import { insertNote, type NewNote } from '../../db/notes';
import { useAiIsSetUp } from '../../store/account';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { DiscardGuard } from '../common/discardGuard';
import { Page } from '../common/page';
import { useRouter } from '../common/routes';
import { NoAiBanner } from './noAiBanner';

interface Props {
  title: string;
  prompt: string;
  explanation: string;
  field: FieldProps;
  hintFor?: (text: string) => string;
  schema: z.ZodType<string, string>;
  noteFrom: (text: string) => NewNote;
}

/** Takes one piece of text, saves it as a draft note, and offers to process it. */
export function SourceForm({
  title,
  prompt,
  explanation,
  field,
  hintFor,
  schema,
  noteFrom,
}: Props): ReactElement {
  const { library, clock } = useServices();
  const router = useRouter();
  const isSetUp = useAiIsSetUp();
  const [noteId, setNoteId] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    defaultValues: { text: '' },
    resolver: zodResolver(z.object({ text: schema })),
  });
  const typed = useWatch({ control, name: 'text' });
  const save = useAction(() =>
    handleSubmit(async ({ text }) => {
      if (!noteId) setNoteId((await insertNote(library.db, noteFrom(text), clock.now())).id);
    })(),
  );

  // After a render, so that the guard has let go.
  useEffect(() => {
    if (!noteId) return;
    router.replace('Note', { noteId });
    if (isSetUp) router.navigate('Process', { noteId });
  }, [noteId, isSetUp, router]);

  return (
    <Page
      title={title}
      footer={<Button label={isSetUp ? 'Continue' : 'Save as a note'} onPress={save.run} busy={save.busy} />}
    >
      <Text variant="serifTitle" role="heading">
        {prompt}
      </Text>
      {!isSetUp && <NoAiBanner />}
      <FormField
        {...field}
        control={control}
        name="text"
        autoFocus
        hint={hintFor?.(typed)}
        onSubmitEditing={field.multiline ? undefined : () => save.run()}
      />
      {isSetUp && <Text tone="hint">{explanation}</Text>}
      <DiscardGuard unsaved={typed.trim() !== '' && !noteId} />
    </Page>
  );
}
