import { can } from '@eqi/core/permissions';
import { useNavigation } from '@react-navigation/native';
import { useMember } from '../../context/WorkspaceContext.js';
import { EmptyState } from '../ui/EmptyState.js';

export function NoMachines() {
  const navigation = useNavigation();
  const nextStep = can(useMember(), 'administer')
    ? { action: { label: 'Add machine', icon: 'add', onPress: () => navigation.navigate('MachineEditor') } }
    : { message: 'Ask your administrator to add them.' };
  return <EmptyState icon="construct-outline" title="No machines on this site" {...nextStep} />;
}
