import {useMutation} from '@tanstack/react-query';
import {isEqual} from 'es-toolkit';
import {useId, type ReactNode} from 'react';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

interface ChoiceProps<Value> extends FieldProps<Value> {
  options: [label: string, value: NoInfer<Value>][];
}

export function Card({title, children}: {title: string; children: ReactNode}) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <div className="card">{children}</div>
    </section>
  );
}

export function Switch({label, value, onChange}: FieldProps<boolean>) {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function Select<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <label className="row">
      {label}
      <select
        value={options.find(option => isEqual(option[1], value))?.[0]}
        onChange={event => {
          const chosen = options[event.target.selectedIndex];
          return chosen && onChange(chosen[1]);
        }}>
        {options.map(([name]) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const group = useId();
  return (
    <div className="segments" role="radiogroup" aria-label={label}>
      {options.map(([name, option]) => (
        <label key={name}>
          <input
            type="radio"
            name={group}
            checked={option === value}
            onChange={() => onChange(option)}
          />
          {name}
        </label>
      ))}
    </div>
  );
}

/** A button that waits for its work, and says so if it fails. */
export function Action(props: {
  label: string;
  disabled?: boolean;
  run(): unknown;
}) {
  const {mutate, isPending, error} = useMutation({
    mutationFn: async () => props.run(),
  });
  return (
    <>
      <button disabled={props.disabled || isPending} onClick={() => mutate()}>
        {props.label}
      </button>
      {error && <p role="alert">That didn’t work: {error.message}</p>}
    </>
  );
}
