import { MAX_CHECKLIST_ITEMS } from '@eqi/core/limits';
import { parseReading } from '@eqi/core/readings';
import { machineItemsSchema } from '@eqi/core/schemas/machines';
import { useMemo, useRef, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { z } from 'zod';
import { tell } from '../components/Modal/questions.js';
import { newId } from '../device/ids';
import { useEditor } from './useAdministration.js';

const BLANK = { text: '', hint: '', answer: 'okng', critical: false, hidden: false, built_in: false };

const asTyped = (item) => ({
  ...item,
  unit: item.unit ?? '',
  min: String(item.min ?? ''),
  max: String(item.max ?? ''),
});

function readLimits(item, context) {
  const read = (name) => {
    const { value = null, error } = parseReading(item[name]);
    if (error && item.answer === 'number') context.addIssue({ code: 'custom', path: [name], message: error });
    return value;
  };
  return { ...item, min: read('min'), max: read('max') };
}

const formSchema = z.looseObject({ items: z.array(z.any().transform(readLimits)) }).pipe(machineItemsSchema);

/** One checklist of one machine. One item is open at a time, and it must be right before anything else is done. */
export function useItemEditor({ machineId, kind, items }) {
  const [open, setOpen] = useState(null);
  const editor = useEditor({
    schema: formSchema,
    defaultValues: { kind, items: items.map(asTyped) },
    send(api, values) {
      setOpen(null);
      return api.put(`/machines/${machineId}/items`, values);
    },
  });
  const { control, getValues, handleSubmit, setValue } = editor.form;
  const { fields, append, move, remove } = useFieldArray({ control, name: 'items', keyName: 'key' });

  // The actions keep their identity, so that a change to one item draws no other again.
  const isAnyOpen = useRef(false);
  isAnyOpen.current = open !== null;
  const actions = useMemo(() => {
    const indexOf = (id) => getValues('items').findIndex((item) => item.id === id);

    const afterClosing =
      (action) =>
      (...args) => {
        const proceed = () => {
          setOpen(null);
          action(...args);
        };
        return isAnyOpen.current ? handleSubmit(proceed)() : proceed();
      };

    function keepsOneVisible(id) {
      const hasOther = getValues('items').some((item) => item.id !== id && !item.hidden);
      if (!hasOther)
        tell({ title: 'A checklist needs at least one visible item', message: 'Add or show another first.' });
      return hasOther;
    }

    function add() {
      if (getValues('items').length >= MAX_CHECKLIST_ITEMS) {
        return tell({ title: `A checklist holds at most ${MAX_CHECKLIST_ITEMS} items` });
      }
      const id = newId();
      append(asTyped({ ...BLANK, id }), { shouldFocus: false });
      setOpen({ id, isNew: true });
    }

    function setHidden(id, hidden) {
      if (!hidden || keepsOneVisible(id))
        setValue(`items.${indexOf(id)}.hidden`, hidden, { shouldDirty: true });
    }

    return {
      edit: afterClosing((id) => setOpen({ id })),
      close: handleSubmit(() => setOpen(null)),
      add: afterClosing(add),
      move: afterClosing(move),
      setHidden: afterClosing(setHidden),
      remove(id) {
        if (!keepsOneVisible(id)) return;
        setOpen(null);
        remove(indexOf(id));
      },
    };
  }, [getValues, handleSubmit, setValue, append, move, remove]);

  return { ...editor, fields, open, actions };
}
