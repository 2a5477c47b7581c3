import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { CardText } from '../../../core/cards/card';
import { cardFormSchema } from '../../../core/cards/cardForm';
import { Button } from '../../components/button';
import { FormField } from '../../components/formField';
import { useAction } from '../../store/useAction';
import { DiscardGuard } from '../common/discardGuard';
import { Page } from '../common/page';
import { useRouter } from '../common/routes';

interface Props {
  title: string;
  text?: CardText;
  onSave: (text: CardText) => Promise<void>;
  onDelete?: () => Promise<void>;
}

/** Closes itself once the card is saved or deleted. */
export function CardForm({ title, text, onSave, onDelete }: Props): ReactElement {
  const router = useRouter();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(cardFormSchema),
    defaultValues: { front: text?.front ?? '', back: text?.back ?? '' },
  });
  const [finished, setFinished] = useState(false);
  const finish = useAction(async (work: () => Promise<void>) => {
    await work();
    setFinished(true);
  });

  // In an effect, so that the guard has stood down first.
  useEffect(() => {
    if (finished) router.goBack();
  }, [finished, router]);

  const busy = finish.busy || finished;
  const save = handleSubmit((values) => finish.run(() => onSave(values)));
  return (
    <Page title={title} footer={<Button label="Save card" onPress={save} busy={busy} />}>
      <FormField
        control={control}
        name="front"
        label="Front"
        hint="The question or cue that you see first."
        multiline
        autoFocus={!text}
      />
      <FormField control={control} name="back" label="Back" hint="What you want to remember." multiline />
      {onDelete && (
        <Button
          kind="outlined"
          tone="danger"
          icon="trash-outline"
          label="Delete card"
          disabled={busy}
          onPress={() => finish.run(onDelete)}
        />
      )}
      <DiscardGuard unsaved={formState.isDirty && !finished} />
    </Page>
  );
}
