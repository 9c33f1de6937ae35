import type { ReactElement, ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <div className="card">{children}</div>
    </section>
  );
}

export function Row({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <div className="row">
      <span>{label}</span>
      {children}
    </div>
  );
}

/** `actions` maps each button's label to its handler. */
export function ButtonRow({ actions }: { actions: Record<string, () => unknown> }): ReactElement {
  return (
    <div className="buttons">
      {Object.entries(actions).map(([label, runAction]) => (
        <button key={label} onClick={() => void runAction()}>
          {label}
        </button>
      ))}
    </div>
  );
}

interface InputProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SwitchRow({ label, value, onChange }: InputProps<boolean>): ReactElement {
  return (
    <label className="row">
      <span>{label}</span>
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

export function ChoiceRow<const Value>({
  label,
  value,
  options,
  onChange,
}: InputProps<Value> & { options: [value: NoInfer<Value>, label: string][] }): ReactElement {
  return (
    <Row label={label}>
      <div className="segments" role="group" aria-label={label}>
        {options.map(([optionValue, optionLabel]) => (
          <button
            key={optionLabel}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </Row>
  );
}
