import type { ReactElement } from 'react';

import { SIZE } from '../../src/config/layout';
import {
  formatDateTimeAnswer,
  parseDateTimeAnswer,
} from '../../src/domain/forms/itemEdits/dateTimeAnswers';
import type { DateTimeFieldProps } from '../../src/lib/device/DateTimeField';

/** The browser's own date or time input, because the native picker renders nothing there. */
export function PreviewDateTimeField({
  mode,
  label,
  value,
  colorScheme,
  onChange,
}: DateTimeFieldProps): ReactElement {
  return (
    <input
      aria-label={label}
      type={mode}
      defaultValue={formatDateTimeAnswer(value, mode)}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={({ target }) => target.value && onChange(parseDateTimeAnswer(target.value, mode))}
      style={{ height: SIZE.field, fontSize: 16, colorScheme }}
    />
  );
}
