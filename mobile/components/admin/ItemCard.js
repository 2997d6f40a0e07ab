import { parseReading } from '@eqi/core/readings';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { colors, layout, size, space } from '../../styles/theme.js';
import { confirm } from '../Modal/questions.js';
import { Button, IconButton } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { ItemFields } from './ItemFields.js';
import { ItemSummary } from './ItemSummary.js';

function OpenItem({ control, item, index, actions }) {
  async function remove() {
    const question = { title: 'Remove this item?', message: item.text, label: 'Remove', variant: 'danger' };
    if (item.text + item.hint === '' || (await confirm(question))) actions.remove(item.id);
  }
  return (
    <Card style={styles.open}>
      <ItemFields control={control} index={index} />
      <Button label="Done" variant="outline" onPress={() => actions.close()} />
      {!item.built_in && <Button label="Remove item" variant="quiet" icon="trash-outline" onPress={remove} />}
    </Card>
  );
}

function MoveButton({ canMove, ...props }) {
  return <IconButton disabled={!canMove} color={canMove ? undefined : colors.line} {...props} />;
}

// Apart from the summary, since hiding one item renumbers all that follow.
const ItemButtons = memo(function ItemButtons({ id, text, hidden, index, isLast, actions }) {
  return (
    <View style={styles.buttons}>
      <IconButton icon="create-outline" label={`Edit ${text}`} onPress={() => actions.edit(id)} />
      <IconButton
        icon={hidden ? 'eye-outline' : 'eye-off-outline'}
        label={`${hidden ? 'Show' : 'Hide'} ${text}`}
        onPress={() => actions.setHidden(id, !hidden)}
      />
      <MoveButton
        icon="arrow-up"
        label={`Move ${text} up`}
        canMove={index > 0}
        onPress={() => actions.move(index, index - 1)}
      />
      <MoveButton
        icon="arrow-down"
        label={`Move ${text} down`}
        canMove={!isLast}
        onPress={() => actions.move(index, index + 1)}
      />
      <Sortable.Handle>
        <View testID="drag-handle" style={styles.handle}>
          <Icon name="reorder-three" size={30} color={colors.muted} />
        </View>
      </Sortable.Handle>
    </View>
  );
});

function locate(items, id) {
  const index = items.findIndex((item) => item.id === id);
  return {
    item: { ...items[index] },
    index,
    number: items.slice(0, index + 1).filter((item) => !item.hidden).length,
    isLast: index === items.length - 1,
  };
}

/** One item in the Item Editor: its summary and buttons, or its fields while it is open. */
export const ItemCard = memo(function ItemCard({ control, id, isOpen, actions }) {
  // Through `compute`, so that typing in one item draws no other again.
  const { item, index, number, isLast } = useWatch({
    control,
    name: 'items',
    compute: (items) => locate(items, id),
  });
  // The list lets go of a removed item a moment after the form does.
  if (index === -1) return null;
  if (isOpen) return <OpenItem control={control} item={item} index={index} actions={actions} />;

  const limits = {
    min: parseReading(item.min).value,
    max: parseReading(item.max).value,
    unit: item.unit.trim() || null,
  };
  return (
    <Card style={styles.closed}>
      <ItemSummary number={number} item={{ ...item, ...limits }} />
      <ItemButtons
        id={id}
        text={item.text}
        hidden={item.hidden}
        index={index}
        isLast={isLast}
        actions={actions}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  open: { borderWidth: 2, borderColor: colors.primary },
  closed: { paddingBottom: space.xs, gap: space.xs },
  buttons: { ...layout.row, gap: 0, justifyContent: 'space-between' },
  handle: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
