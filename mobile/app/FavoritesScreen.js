import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { SubmissionNotice } from '../components/checklist/SubmissionNotice.js';
import { StartList } from '../components/machines/StartList.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { Screen } from '../components/ui/Screen.js';
import { useSiteView, useWorkspace } from '../context/WorkspaceContext.js';
import { useMachinesOnSite } from '../hooks/useMachines.js';

export function FavoritesScreen({ navigation }) {
  const workspace = useWorkspace();
  const { favorites } = useSiteView();
  // A machine that loses its star keeps its row until the screen is left, so that a slip can be undone.
  const [onArrival, setOnArrival] = useState(favorites);
  useFocusEffect(useCallback(() => setOnArrival(workspace.getState().view.favorites), [workspace]));
  const machines = useMachinesOnSite().filter(({ id }) => favorites.has(id) || onArrival.has(id));

  return (
    <Screen title="Favourites" scroll={false} banner={<SubmissionNotice bar />}>
      <StartList
        machines={machines}
        method="favorite"
        empty={
          <EmptyState
            icon="star-outline"
            title="No favourites yet"
            message="Tap the star beside each machine that you check often."
            action={{ label: 'Pick machine', onPress: () => navigation.navigate('MachinePicker') }}
          />
        }
      />
    </Screen>
  );
}
