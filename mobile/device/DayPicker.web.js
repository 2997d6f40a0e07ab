import { colors, radius, size, space, typography } from '../styles/theme.js';

const STYLE = {
  ...typography.body,
  boxSizing: 'border-box',
  minHeight: size.control,
  padding: space.md,
  border: `1px solid ${colors.outline}`,
  borderRadius: radius.control,
  backgroundColor: colors.card,
};

// A browser lets any date be typed, or none, so the form checks the range too.
export function DayPicker({ label, day, min, max, onChange }) {
  return (
    <input
      type="date"
      aria-label={label}
      value={day}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      style={STYLE}
    />
  );
}
