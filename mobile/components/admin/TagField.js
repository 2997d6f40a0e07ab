import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { readTag, stopReading } from '../../device/nfc';
import { useNfcProblem } from '../../hooks/useNfcProblem.js';
import { BoundField, FieldError } from '../Form/TextField.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';

/** A tag's hardware id, typed or read from the tag. */
export function TagField({ form }) {
  const problem = useNfcProblem();
  const reading = useMutation({
    async mutationFn() {
      const tag = await readTag();
      if (!tag) return;
      if (!tag.tagId) throw new Error('This tag gives no id. Try another tag.');
      form.setValue('nfc_tag_id', tag.tagId, { shouldDirty: true, shouldValidate: true });
    },
  });
  const isReading = reading.isPending;
  useEffect(() => (isReading ? stopReading : undefined), [isReading]);

  const button = isReading
    ? { label: 'Stop reading', onPress: stopReading }
    : { label: 'Read the tag', icon: 'radio-outline', onPress: () => reading.mutate() };
  return (
    <>
      <BoundField
        control={form.control}
        name="nfc_tag_id"
        label="NFC tag id"
        note="Optional"
        hint={problem && `${problem}. You can type the id.`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {problem === null && <Button variant="outline" {...button} />}
      {isReading && <Notice icon="radio-outline" message="Hold the phone to the tag." />}
      <FieldError message={reading.error?.message} />
    </>
  );
}
