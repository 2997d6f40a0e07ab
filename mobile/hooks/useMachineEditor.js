import { machineSchema } from '@eqi/core/schemas/machines';
import { useState } from 'react';
import { z } from 'zod';
import { photoUpload } from '../api/photoUpload.js';
import { useSiteView } from '../context/WorkspaceContext.js';
import { newId } from '../device/ids';
import { photoFiles } from '../device/photoFiles';
import { useEditor } from './useAdministration.js';

const REFUSALS = { duplicate_mgmt_no: 'mgmt_no', duplicate_nfc_tag_id: 'nfc_tag_id' };
const FIELDS = ['type_id', 'type_name', 'name', 'mgmt_no', 'owner', 'nfc_tag_id', 'photo_id'];

const formSchema = machineSchema.extend({ photo_id: z.string() });

async function savePhoto(api, machineId, id) {
  if (id === '') return api.delete(`/machines/${machineId}/photo`);
  const file = await photoFiles.formPart(id);
  return api.request(photoUpload({ id, owner_kind: 'machine', owner_id: machineId, file }));
}

/** The form for a machine of the active site, or for a new one when there is no `machine`. */
export function useMachineEditor(machine, onSaved) {
  const { site } = useSiteView();
  // Made once, so that trying again after a lost reply can't add the machine twice.
  const [id] = useState(() => machine?.id ?? newId());
  const editor = useEditor({
    schema: formSchema,
    defaultValues: {
      ...Object.fromEntries(FIELDS.map((name) => [name, machine?.[name] ?? ''])),
      site_id: site.id,
    },
    refusals: REFUSALS,
    async send(api, { photo_id, ...fields }) {
      const reply = await api.put(`/machines/${id}`, fields);
      if (photo_id !== editor.form.formState.defaultValues.photo_id) await savePhoto(api, id, photo_id);
      return reply;
    },
    onSaved,
  });

  function setType(type) {
    const { getValues, setValue } = editor.form;
    const set = (name, value) => setValue(name, value, { shouldDirty: true });
    // The type's name serves as the machine's until someone types another.
    if (['', getValues('type_name')].includes(getValues('name'))) set('name', type.name);
    set('type_id', type.id);
    set('type_name', type.name);
  }

  return { ...editor, setType };
}
