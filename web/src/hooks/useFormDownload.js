import { describeIssue } from '@eqi/core/schemas/fields';
import { formFileName, formQuerySchema } from '@eqi/core/schemas/forms';
import { useMutation } from '@tanstack/react-query';
import { api } from '../api/client.js';
import { useSite } from './useSite.js';

const TIMEOUT_MS = 15 * 60_000;
const SAVE_GRACE_MS = 60_000;

function saveFile(blob, name) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), SAVE_GRACE_MS);
}

/** Makes a form and saves it. The mutation's data is the file's name. */
export function useFormDownload() {
  const { site } = useSite();
  return useMutation({
    async mutationFn({ form, format, ...query }) {
      const params = { ...query, spreadsheet: 'true' };
      const { error } = formQuerySchema.safeParse(params);
      if (error) throw new Error(describeIssue(error.issues[0]));
      const path = `/sites/${site.id}/forms/${form}.${format}`;
      const name = `${site.name}_${formFileName({ form, format, ...params })}`;
      saveFile(await api.get(path, { params, responseType: 'blob', timeout: TIMEOUT_MS }), name);
      return name;
    },
  });
}
