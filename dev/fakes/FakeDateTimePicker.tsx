import { useState } from 'react';

import { Button, ButtonRow, Sheet, TextField } from '@/components/ui';
import { localDateSchema, timeOfDaySchema } from '@/domain/time/types';
import type { DateTimePickerProps } from '@/services/nativeViews';

/** Takes the value as text, and like the native picker confirms only one that is in range. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  const [text, setText] = useState(props.value);
  const { mode, minDate = text, maxDate = text } = props;
  const schema = mode === 'date' ? localDateSchema : timeOfDaySchema;
  const isValid = schema.safeParse(text).success && minDate <= text && text <= maxDate;
  return (
    <Sheet
      isVisible
      title={props.title}
      onClose={props.onCancel}
      footer={
        <ButtonRow>
          <Button variant="neutral" label="Dismiss picker" onPress={props.onCancel} />
          <Button label="Pick" isDisabled={!isValid} onPress={() => props.onConfirm(text)} />
        </ButtonRow>
      }
    >
      <TextField
        label="Picker value"
        hint={`${mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'}. A phone shows its own picker here.`}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
