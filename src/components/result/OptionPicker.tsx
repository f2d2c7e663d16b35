import { useState, type ReactNode } from 'react';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';

import { Column, OptionCard, Sheet, Touchable } from '@/components/ui';

interface OptionPickerProps<Value> {
  /** The sheet's heading, and the start of the button's spoken name. */
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  style: StyleProp<ViewStyle>;
  /** The button's content. */
  children: ReactNode;
}

/** A compact button that opens its options in a sheet. */
export function OptionPicker<Value>(props: OptionPickerProps<Value>) {
  const { title, options, value, onChange, style, children } = props;
  // A form has many pickers, so each mounts its sheet only while that is on screen.
  const [sheetState, setSheetState] = useState<'hidden' | 'visible' | 'leaving'>('hidden');
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Touchable
        aria-label={selectedOption ? `${title}, ${selectedOption.label}` : title}
        style={style}
        onPress={() => {
          Keyboard.dismiss();
          setSheetState('visible');
        }}
      >
        {children}
      </Touchable>
      {sheetState !== 'hidden' && (
        <Sheet
          isVisible={sheetState === 'visible'}
          title={title}
          onClose={() => setSheetState('leaving')}
          onHidden={() => setSheetState('hidden')}
        >
          <Column role="radiogroup" gap="sm">
            {options.map((option) => (
              <OptionCard
                key={option.label}
                title={option.label}
                isSelected={option === selectedOption}
                onPress={() => {
                  setSheetState('leaving');
                  onChange(option.value);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
