import { type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { messageFor } from '../../core/userError';
import { ConfirmDialog } from './dialog';
import { FormField } from './formField';

interface Props {
  title: string;
  label: string;
  initialValue?: string;
  multiline?: boolean;
  confirmLabel?: string;
  /** When it fails, the reason shows under the field and the text is kept. Otherwise the dialog closes. */
  onSubmit: (text: string) => Promise<unknown>;
  onDismiss: () => void;
  children?: ReactNode;
}

/** Asks for one piece of text. Mount it to open it. */
export function PromptDialog(props: Props): ReactElement {
  const { label, initialValue = '', multiline, confirmLabel = 'Save', onSubmit, children, ...dialog } = props;
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { text: initialValue } });
  const submit = handleSubmit(({ text }) =>
    onSubmit(text).then(
      () => dialog.onDismiss(),
      (error: unknown) => setError('text', { message: messageFor(error) }),
    ),
  );

  return (
    <ConfirmDialog
      {...dialog}
      visible
      holdsInput={formState.isDirty}
      confirmLabel={confirmLabel}
      onConfirm={submit}
      busy={formState.isSubmitting}
    >
      {children}
      <FormField
        control={control}
        name="text"
        label={label}
        multiline={multiline}
        autoFocus
        onSubmitEditing={multiline ? undefined : () => submit()}
      />
    </ConfirmDialog>
  );
}
