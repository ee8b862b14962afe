import DateTimePicker from '@react-native-community/datetimepicker';
import { lagosDay } from '@shikena/domain/lagosTime';
import { format } from 'date-fns/format';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useColours } from '../../theme/useColours';
import { dateText } from '../../wording/dates';
import { SelectField } from './SelectField';

/** A day is `2027-01-31`. */
export type DayFieldProps = { label: string; day?: string; onChange: (day: string | undefined) => void };

export function DayField({ label, day, onChange }: DayFieldProps): ReactNode {
  const colours = useColours();
  // Android reopens its dialog whenever this changes, so it is fixed when the field is pressed.
  const [openAt, setOpenAt] = useState<Date | null>(null);

  function toggle(): void {
    const start = day ?? lagosDay(Date.now());
    setOpenAt(openAt ? null : new Date(`${start}T12:00`));
    // iOS says nothing of a tap on the day that is already marked.
    if (Platform.OS === 'ios') onChange(start);
  }

  return (
    <>
      <SelectField label={label} value={day && dateText(day)} placeholder="Any day" icon={Calendar} onPress={toggle} />
      {openAt && (
        <DateTimePicker
          value={openAt}
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant={colours.scheme}
          accentColor={colours.action}
          onDismiss={() => setOpenAt(null)}
          onValueChange={(_, picked) => {
            setOpenAt(null);
            onChange(format(picked, 'yyyy-MM-dd'));
          }}
        />
      )}
    </>
  );
}
