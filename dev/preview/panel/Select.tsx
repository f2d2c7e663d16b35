interface SelectProps<Value extends string> {
  label: string;
  options: readonly Value[];
  initialValue?: string | null;
  onChange(value: Value): void;
}

export function Select<Value extends string>(props: SelectProps<Value>) {
  return (
    <label>
      {props.label}
      <select
        defaultValue={props.initialValue ?? undefined}
        onChange={(event) => props.onChange(event.target.value as Value)}
      >
        {props.options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
