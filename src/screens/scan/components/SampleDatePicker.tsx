import type { LocalDate } from '@/domain/time/types';
import { useToday } from '@/hooks/useClock';
import { useServices } from '@/services/appServices';

interface SampleDatePickerProps {
  title: string;
  date: LocalDate | null;
  onPick(date: LocalDate): void;
  onClose(): void;
}

/** The native date picker, limited to today and earlier. It is open while it is mounted. */
export function SampleDatePicker({ title, date, onPick, onClose }: SampleDatePickerProps) {
  const { DateTimePicker } = useServices();
  const today = useToday();
  return (
    <DateTimePicker
      mode="date"
      title={title}
      value={date && date <= today ? date : today}
      maxDate={today}
      onCancel={onClose}
      onConfirm={(pickedDate) => {
        onClose();
        onPick(pickedDate);
      }}
    />
  );
}
