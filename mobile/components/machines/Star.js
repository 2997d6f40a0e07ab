import { useSiteView, useWorkspace } from '../../context/WorkspaceContext.js';
import { describeSaveFailure } from '../../hooks/useDraft.js';
import { colors } from '../../styles/theme.js';
import { tell } from '../Modal/questions.js';
import { IconButton } from '../ui/Button.js';

/** Adds a machine to the user's favourites, or takes it off. */
export function Star({ machine }) {
  const workspace = useWorkspace();
  const isStarred = useSiteView().favorites.has(machine.id);
  const toggle = () =>
    workspace
      .setFavorite(machine.id, !isStarred)
      .catch((error) => tell({ title: 'Not changed', message: describeSaveFailure(error) }));
  return (
    <IconButton
      role="checkbox"
      label={`Favourite ${machine.mgmt_no}`}
      aria-checked={isStarred}
      icon={isStarred ? 'star' : 'star-outline'}
      color={isStarred ? colors.primary : colors.muted}
      onPress={toggle}
    />
  );
}
