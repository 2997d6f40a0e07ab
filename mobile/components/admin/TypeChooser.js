import { createTypeSearch } from '@eqi/core/catalogue/search';
import { counted } from '@eqi/core/words';
import { Fragment, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerData } from '../../hooks/useAdministration.js';
import { space } from '../../styles/theme.js';
import { SearchField } from '../Form/TextField.js';
import { EmptyState, QueryResult } from '../ui/EmptyState.js';
import { ListRow } from '../ui/List.js';

const MOST_MATCHES = 20;
const ALIASES_SHOWN = 4;

const otherNames = (type) => type.aliases.slice(0, ALIASES_SHOWN).join(', ');

const TypeRows = ({ types, onChoose }) =>
  types.map((type) => (
    <ListRow key={type.id} title={type.name} subtitle={otherNames(type)} onPress={() => onChoose(type)} />
  ));

function Families({ types, onChoose }) {
  const [open, setOpen] = useState([]);
  const toggle = (family) =>
    setOpen(open.includes(family) ? open.filter((other) => other !== family) : [...open, family]);

  return [...new Set(types.map((type) => type.family))].map((family) => {
    const members = types.filter((type) => type.family === family);
    const isOpen = open.includes(family);
    return (
      <Fragment key={family}>
        <ListRow
          icon={isOpen ? 'remove-circle-outline' : 'add-circle-outline'}
          title={family}
          subtitle={counted(members.length, 'type')}
          aria-expanded={isOpen}
          trailing={null}
          onPress={() => toggle(family)}
        />
        {isOpen && (
          <View style={styles.members}>
            <TypeRows types={members} onChoose={onChoose} />
          </View>
        )}
      </Fragment>
    );
  });
}

function Catalogue({ types, onChoose }) {
  const [query, setQuery] = useState('');
  const search = useMemo(() => createTypeSearch(types), [types]);
  const matches = query.trim() === '' ? null : search(query).slice(0, MOST_MATCHES);
  return (
    <View style={styles.rows}>
      <SearchField label="Search types" maxLength={200} value={query} onChangeText={setQuery} />
      {matches ? (
        <TypeRows types={matches} onChoose={onChoose} />
      ) : (
        <Families types={types} onChoose={onChoose} />
      )}
      {matches?.length === 0 && (
        <EmptyState
          icon="search"
          title="No type matches"
          message="Try another name. For anything else, start from a general type and add your own items."
          action={{ label: 'Show general types', variant: 'outline', onPress: () => setQuery('general') }}
        />
      )}
    </View>
  );
}

/** The built-in catalogue, to search or to browse by family. */
export function TypeChooser({ onChoose }) {
  return (
    <QueryResult query={useServerData('/equipment-types', { isFixed: true })}>
      {(types) => <Catalogue types={types} onChoose={onChoose} />}
    </QueryResult>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  members: { gap: space.sm, marginLeft: space.lg },
});
