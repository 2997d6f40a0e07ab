import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../hooks/useMachines.js';
import { List } from '../ui/List.js';
import { MachineRow } from './MachineRow.js';
import { Star } from './Star.js';

/** Machines with their stars. A tap opens the checklist, which records `method`. */
export function StartList({ machines, method, ...props }) {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <List
      data={machines}
      renderItem={({ item }) => (
        <MachineRow
          machine={item}
          today={today}
          trailing={<Star machine={item} />}
          onPress={() => navigation.navigate('Checklist', { machineId: item.id, method })}
        />
      )}
      {...props}
    />
  );
}
