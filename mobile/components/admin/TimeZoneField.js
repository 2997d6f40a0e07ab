import { findTimeZone, formatTime, timeZoneNames } from '@eqi/core/periods';
import { searchable } from '@eqi/core/text';
import { useWatch } from 'react-hook-form';
import { useNow } from '../../hooks/useNow.js';
import { BoundField } from '../Form/TextField.js';
import { ListRow } from '../ui/List.js';
import { Text } from '../ui/Text.js';

const MOST_MATCHES = 6;

const cityOf = (name) => name.split('/').at(-1).replaceAll('_', ' ');

function findMatches(typed) {
  const words = typed.trim().split(/\s+/).map(searchable);
  // Names with no region, such as EST, are old ones that may ignore summer time.
  return timeZoneNames()
    .filter((name) => name.includes('/') && words.every((word) => searchable(name).includes(word)))
    .slice(0, MOST_MATCHES);
}

/** A time zone, found by typing part of its name. Each shows its time now, so that a wrong one stands out. */
export function TimeZoneField({ form }) {
  const typed = useWatch({ control: form.control, name: 'time_zone' });
  const now = useNow();
  const zone = findTimeZone(typed);
  const matches = typed.trim() === '' || zone?.includes('/') ? [] : findMatches(typed);
  return (
    <>
      <BoundField
        control={form.control}
        name="time_zone"
        label="Time zone"
        placeholder="Search by city"
        hint={
          zone
            ? `It is ${formatTime(now, zone)} there. A day's checks start again at its midnight.`
            : undefined
        }
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
      {matches.map((name) => (
        <ListRow
          key={name}
          title={cityOf(name)}
          subtitle={`${name} · ${formatTime(now, name)}`}
          trailing={null}
          onPress={() => form.setValue('time_zone', name, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
      {!zone && matches.length === 0 && (
        <Text variant="hint">Type the capital or the nearest large city, in English.</Text>
      )}
    </>
  );
}
