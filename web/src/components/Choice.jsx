import { useId } from 'react';

/** A labelled input, or a drop-down when it has `options`, which map a value to its name. */
export function Choice({ label, options, ...props }) {
  const id = useId();
  return (
    <div>
      <label className="form-label" htmlFor={id}>
        {label}
      </label>
      {options ? (
        <select id={id} className="form-select" {...props}>
          {Object.entries(options).map(([value, name]) => (
            <option key={value} value={value}>
              {name}
            </option>
          ))}
        </select>
      ) : (
        <input id={id} className="form-control" {...props} />
      )}
    </div>
  );
}
