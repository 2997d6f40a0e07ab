import { needsOwnAnswer } from '@eqi/core/bulk';
import { formatPeriod } from '@eqi/core/periods';
import { findBlockedItems, periodOfSheet } from '@eqi/core/sheet';
import { KIND_NAMES } from '@eqi/core/words';
import { View } from 'react-native';
import { BulkSheet, placeOf } from '../components/bulk/BulkSheet.js';
import { StaleCopyNotice } from '../components/home/CopyAge.js';
import { Button } from '../components/ui/Button.js';
import { Card } from '../components/ui/Card.js';
import { DeadEnd } from '../components/ui/DeadEnd.js';
import { Loading } from '../components/ui/EmptyState.js';
import { ErrorNotice, Notice } from '../components/ui/Notice.js';
import { ProgressBar } from '../components/ui/ProgressBar.js';
import { Screen } from '../components/ui/Screen.js';
import { Text } from '../components/ui/Text.js';
import { useMember, useSiteView } from '../context/WorkspaceContext.js';
import { useBulkSheets } from '../hooks/useBulkSheets.js';
import { useToday } from '../hooks/useMachines.js';
import { useScrollToItem } from '../hooks/useScrollToItem.js';
import { layout } from '../styles/theme.js';

const TITLE = 'Bulk check';

/** What "All OK" stands for, so that nobody signs for items unread. */
function ItemsCovered({ sheets }) {
  const items = sheets.flatMap((sheet) => sheet.items).filter((item) => !needsOwnAnswer(item, []));
  return (
    <View>
      {[...new Set(items.map((item) => item.text))].map((text) => (
        <Text key={text}>{`• ${text}`}</Text>
      ))}
    </View>
  );
}

function Header({ sheets, canPassAll, onPassAll }) {
  const zone = useSiteView().site.time_zone;
  const member = useMember();
  const today = useToday();
  const [day] = sheets.map((sheet) => periodOfSheet(sheet, Date.now(), zone)).sort();
  return (
    <>
      <Card heading={sheets[0].machine.type_name}>
        <Text variant="hint">{[KIND_NAMES.pre_use, formatPeriod(day), member.display_name].join(' · ')}</Text>
        <ItemsCovered sheets={sheets} />
        <Button
          label="All OK"
          icon="checkmark-done"
          variant="outline"
          disabled={!canPassAll}
          onPress={onPassAll}
        />
        <Text variant="hint">
          Readings, and items with an open fault, are yours to answer. Tap a machine to change any other item.
        </Text>
      </Card>
      <StaleCopyNotice />
      {day < today && (
        <Notice
          tone="warning"
          icon="calendar"
          title={`This bulk check began on ${formatPeriod(day)}`}
          message="Machines answered then are filed under that date, and do not count as today’s."
        />
      )}
    </>
  );
}

/** The second step of a bulk check: the answers. */
export function BulkSheetsScreen({ route }) {
  const { scrollRef, onPlaced, scrollTo } = useScrollToItem();
  const bulk = useBulkSheets(route.params?.bulkId, (sheet, item) =>
    scrollTo({ id: placeOf(sheet.id, item.id) }),
  );
  const { sheets } = bulk;

  if (bulk.isFinishing) {
    return (
      <Screen title={TITLE}>
        <Loading label="Saving on this phone…" />
      </Screen>
    );
  }
  if (sheets.length === 0) {
    return (
      <DeadEnd
        title={TITLE}
        heading="This bulk check is no longer open"
        message="It was submitted or discarded."
      />
    );
  }

  const ready = sheets.filter((sheet) => findBlockedItems(sheet).length === 0).length;
  return (
    <Screen
      title={TITLE}
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorNotice error={bulk.saveError} />
          <ProgressBar label="Machines ready" done={ready} total={sheets.length} />
          <View style={layout.row}>
            <Text style={layout.fill}>{`${ready} of ${sheets.length} ready`}</Text>
            <Button label="Submit" style={layout.fill} onPress={bulk.submit} />
          </View>
        </>
      }
    >
      <Header sheets={sheets} canPassAll={bulk.canPassAll} onPassAll={bulk.passAll} />
      {sheets.map((sheet) => (
        <BulkSheet key={sheet.id} stored={sheet} register={bulk.register} onPlaced={onPlaced} />
      ))}
      <Button label="Discard this bulk check" variant="quiet" icon="trash-outline" onPress={bulk.discard} />
    </Screen>
  );
}
