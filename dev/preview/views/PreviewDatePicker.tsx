import { useState } from 'react';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/shared/ports';

import { MonthGrid } from './MonthGrid';
import { SystemDialog } from './SystemDialog';

export function PreviewDatePicker({
  title,
  value,
  minimumDate = '1900-01-01',
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  // The date input holds an empty string while its text is incomplete.
  const [draftDate, setDraftDate] = useState(value);

  function confirmDate(): void {
    onChange(draftDate);
    onClose();
  }

  return (
    <SystemDialog title={title} role="dialog" onDismiss={onClose}>
      <MonthGrid value={draftDate || value} minimumDate={minimumDate} onChange={setDraftDate} />
      <input
        type="date"
        aria-label="Type a date"
        max="9999-12-31"
        value={draftDate}
        onChange={event => setDraftDate(event.target.value)}
      />
      <footer>
        <button onClick={onClose}>Cancel</button>
        <button className="confirm" disabled={draftDate < minimumDate} onClick={confirmDate}>
          Done
        </button>
      </footer>
    </SystemDialog>
  );
}
