import { siteSchema } from '@eqi/core/schemas/accounts';
import { useState } from 'react';
import { ActiveField } from '../components/admin/ActiveField.js';
import { EditorGate } from '../components/admin/EditorGate.js';
import { SaveBar } from '../components/admin/SaveBar.js';
import { TimeZoneField } from '../components/admin/TimeZoneField.js';
import { BoundField } from '../components/Form/TextField.js';
import { Card } from '../components/ui/Card.js';
import { DeadEnd } from '../components/ui/DeadEnd.js';
import { Screen } from '../components/ui/Screen.js';
import { useSiteView } from '../context/WorkspaceContext.js';
import { newId } from '../device/ids';
import { useEditor, useServerData } from '../hooks/useAdministration.js';

function SiteForm({ site }) {
  const { time_zone } = useSiteView().site;
  const [{ id, ...defaultValues }] = useState(
    () => site ?? { id: newId(), name: '', time_zone, active: true },
  );
  const editor = useEditor({
    schema: siteSchema,
    defaultValues,
    send: (api, values) => api.put(`/sites/${id}`, values),
    onSaved: (saved, goBack) => goBack(),
  });
  const { control } = editor.form;
  return (
    <Screen title={site?.name ?? 'Add site'} footer={<SaveBar editor={editor} />}>
      <Card>
        <BoundField control={control} name="name" label="Site name" />
        <TimeZoneField form={editor.form} />
      </Card>
      {site && (
        <ActiveField
          control={control}
          hint="Untick to deactivate. Phones then stop offering this site. Its records are kept."
        />
      )}
    </Screen>
  );
}

function StoredSite({ siteId }) {
  return (
    <EditorGate title="Site" queries={[useServerData('/sites')]}>
      {(sites) => {
        const site = sites.find(({ id }) => id === siteId);
        return site ? (
          <SiteForm site={site} />
        ) : (
          <DeadEnd title="Site" message="Choose a site from the list." />
        );
      }}
    </EditorGate>
  );
}

/** Adds a site, or with `siteId` edits one. */
export function SiteEditorScreen({ route }) {
  const { siteId } = route.params ?? {};
  return siteId ? <StoredSite siteId={siteId} /> : <SiteForm />;
}
