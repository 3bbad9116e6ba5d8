import type { DateInputProps } from '@/device/datePicking';
import type { ReactNode } from 'react';

/** The browser's picker, unseen over the app's own face for the value. */
export function BrowserDateInput({
  mode,
  value,
  label,
  latest = '9999-12-31',
  onChange,
  children,
}: DateInputProps): ReactNode {
  return (
    <div className="date-input">
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={mode === 'date' ? latest : undefined}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        // A phone's picker can't be cleared.
        onChange={({ target }) => target.value && onChange(target.value)}
      />
    </div>
  );
}
