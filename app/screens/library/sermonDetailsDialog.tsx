import { zodResolver } from '@hookform/resolvers/zod';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { type SermonDetails, sermonDetailsSchema, suggestNames } from '../../../core/library/names';
import { formatNoteDate, sermonDate } from '../../../core/library/noteDate';
import { Chip } from '../../components/chips';
import { ConfirmDialog } from '../../components/dialog';
import { FormField } from '../../components/formField';
import { LinkRow } from '../../components/rows';
import type { NamedDetail } from '../../db/noteDetails';
import { changeNote } from '../../db/notes';
import type { Note } from '../../db/schema';
import { useUsedNames } from '../../store/library';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { layout } from '../../styles';
import { DateSheet } from './dateSheet';

const MAX_SUGGESTIONS = 6;

interface NameProps {
  control: Control<SermonDetails>;
  name: NamedDetail;
  label: string;
}

function NameField({ control, name, label }: NameProps): ReactElement {
  const { field } = useController({ control, name });
  const earlier = useUsedNames(name).data ?? [];
  const suggestions = suggestNames(earlier, field.value).slice(0, MAX_SUGGESTIONS);
  return (
    <View>
      <FormField control={control} name={name} label={label} autoCapitalize="words" autoCorrect={false} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.row}
      >
        {suggestions.map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => field.onChange(suggestion)} />
        ))}
      </ScrollView>
    </View>
  );
}

export function SermonDetailsDialog({
  note,
  onDismiss,
}: {
  note: Note;
  onDismiss: () => void;
}): ReactElement {
  const { library, clock } = useServices();
  const [pickingDate, setPickingDate] = useState(false);
  const { control, handleSubmit, formState } = useForm<SermonDetails>({
    resolver: zodResolver(sermonDetailsSchema),
    defaultValues: { speaker: note.speaker ?? '', series: note.series ?? '', preachedOn: note.preachedOn },
  });
  const { value: date, onChange: setDate } = useController({ control, name: 'preachedOn' }).field;
  const save = useAction(async ({ speaker, series, preachedOn }: SermonDetails) => {
    await changeNote(
      library.db,
      note.id,
      { speaker: speaker || null, series: series || null, preachedOn },
      clock.now(),
    );
    onDismiss();
  });

  // A month needs the screen's whole width for its days to be large enough to tap.
  if (pickingDate) {
    return (
      <DateSheet
        title="Date preached"
        value={date}
        openAt={sermonDate({ preachedOn: date, createdAt: note.createdAt })}
        onChange={setDate}
        onDismiss={() => setPickingDate(false)}
      />
    );
  }
  return (
    <ConfirmDialog
      visible
      title="Sermon details"
      holdsInput={formState.isDirty}
      confirmLabel="Save"
      busy={save.busy}
      onConfirm={handleSubmit((details) => save.run(details))}
      onDismiss={onDismiss}
    >
      <NameField control={control} name="speaker" label="Speaker" />
      <NameField control={control} name="series" label="Series" />
      <LinkRow
        icon="calendar-outline"
        label="Date preached"
        detail={date ? formatNoteDate(parseISO(date)) : 'Not set'}
        onPress={() => setPickingDate(true)}
      />
    </ConfirmDialog>
  );
}
