import type { ReactElement, ReactNode } from 'react';

export function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface SliderProps {
  label: string;
  unit: '°' | 'g';
  min: number;
  max: number;
  value: number;
  onChange: (value: number) => void;
}

export function Slider({ label, unit, min, max, value, onChange }: SliderProps): ReactElement {
  return (
    <label className="slider">
      <span>{label}</span>
      <input
        type="range"
        min={min}
        max={max}
        step={unit === 'g' ? 0.01 : 1}
        value={value}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
      <span aria-hidden>{unit === 'g' ? `${value.toFixed(2)} g` : `${value}°`}</span>
    </label>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <button type="button" aria-pressed={isOn} onClick={() => onChange(!isOn)}>
      {label}
    </button>
  );
}

interface ChoiceProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <div role="group" aria-label={label} className="buttons">
      {(Object.keys(options) as Value[]).map(option => (
        <Toggle
          key={option}
          label={options[option]}
          isOn={option === value}
          onChange={() => onChange(option)}
        />
      ))}
    </div>
  );
}
