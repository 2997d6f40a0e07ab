import { formatSpan } from '@eqi/core/periods';
import { useState } from 'react';
import { useWorkspace, useWorkspaceState } from '../../context/WorkspaceContext.js';
import { useNow } from '../../hooks/useNow.js';
import { colors, layout } from '../../styles/theme.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const MINUTE_MS = 60_000;
const STALE_MS = 60 * MINUTE_MS;

/** How old the phone's copy of the site is. A tap refreshes it. */
export function CopyAge() {
  const workspace = useWorkspace();
  const { downloadedAt, reachable, error } = useWorkspaceState((state) => state.link);
  const now = useNow();
  const age = now - downloadedAt;
  const text = [
    `Site updated ${age < MINUTE_MS ? 'just now' : `${formatSpan(downloadedAt, now)} ago`}`,
    reachable === false ? 'no connection' : error,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable label={`${text}. Refresh`} onPress={() => workspace.refresh()}>
      <Text variant="hint" color={age > STALE_MS ? colors.attention : undefined} style={layout.centredText}>
        {text}
      </Text>
    </Touchable>
  );
}

/** Judged once, as the screen opens, so that it never comes or goes under a finger. */
export function StaleCopyNotice() {
  const workspace = useWorkspace();
  const [age] = useState(() => Date.now() - workspace.getState().link.downloadedAt);
  if (age <= STALE_MS) return null;
  return (
    <Notice
      tone="queued"
      title={`Site last updated ${formatSpan(0, age)} ago`}
      message="A newer fault may not show here. Look for a tag on the machine."
    />
  );
}
