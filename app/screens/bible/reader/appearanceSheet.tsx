import type { ReactElement } from 'react';
import { ChipChoice } from '../../../components/chips';
import { Sheet, type SheetProps } from '../../../components/sheet';
import { Text } from '../../../components/text';
import { PAPERS, READER_SIZES } from '../../../constants/reader';
import { usePreference } from '../../../store/services';

function optionsOf<Value extends string>(
  table: Record<Value, { label: string }>,
): { value: Value; label: string }[] {
  return (Object.keys(table) as Value[]).map((value) => ({ value, label: table[value].label }));
}

const SIZE_OPTIONS = optionsOf(READER_SIZES);
const PAPER_OPTIONS = optionsOf({ auto: { label: 'Auto' }, ...PAPERS });

export function AppearanceSheet(sheet: Pick<SheetProps, 'visible' | 'onDismiss'>): ReactElement {
  const [size, setSize] = usePreference('readerSize');
  const [paper, setPaper] = usePreference('readerPaper');
  return (
    <Sheet {...sheet} withoutScrim title="Appearance">
      <Text variant="smallLabel" tone="hint">
        Text size
      </Text>
      <ChipChoice label="Text size" options={SIZE_OPTIONS} value={size} onChange={setSize} />
      <Text variant="smallLabel" tone="hint">
        Paper
      </Text>
      <ChipChoice label="Paper" options={PAPER_OPTIONS} value={paper} onChange={setPaper} />
    </Sheet>
  );
}
