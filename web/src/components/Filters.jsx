import { useId } from 'react';
import { useFilterControls } from '../hooks/useFilters.js';

export const DAY_FILTERS = [
  { name: 'from', label: 'From', type: 'date', min: '2000-01-01', max: '2199-12-31' },
  { name: 'to', label: 'To', type: 'date', min: '2000-01-01', max: '2199-12-31' },
];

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

export function Filters({ filters }) {
  const [values, change] = useFilterControls();
  return (
    <div className="filters mb-3" role="search">
      {filters.map(({ name, options, ...props }) => (
        <Choice
          key={name}
          {...props}
          options={options && { '': 'All', ...options }}
          value={values[name] ?? ''}
          // A year being typed passes through 0002 and 0020, which are below the input's minimum.
          onChange={({ target }) =>
            change({ [name]: target.value }, { complete: !target.validity.rangeUnderflow })
          }
        />
      ))}
    </div>
  );
}
