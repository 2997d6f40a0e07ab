import { useFilterControls } from '../hooks/useFilters.js';
import { Choice } from './Choice.jsx';

export const DAY_FILTERS = [
  { name: 'from', label: 'From', type: 'date', min: '2000-01-01', max: '2199-12-31' },
  { name: 'to', label: 'To', type: 'date', min: '2000-01-01', max: '2199-12-31' },
];

/** A link may name something that is not on offer, such as a machine that has left. It must not read as "All". */
const optionsWith = (options, value = '') => ({
  '': 'All',
  ...options,
  ...(value && !Object.hasOwn(options, value) && { [value]: 'Other' }),
});

export function Filters({ filters }) {
  const [values, change] = useFilterControls();
  return (
    <div className="filters mb-3" role="search">
      {filters.map(({ name, options, ...props }) => (
        <Choice
          key={name}
          {...props}
          options={options && optionsWith(options, values[name])}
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
