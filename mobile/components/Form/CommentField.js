import { MAX_COMMENT_CHARACTERS } from '@eqi/core/limits';
import { countCharacters } from '@eqi/core/text';
import { TextField } from './TextField.js';

/** Past the limit it says so at once, and cuts nothing off what was typed or dictated. */
export function CommentField({ label = 'Comment', value, error, ...props }) {
  const count = countCharacters(value.trim());
  const excess = count - MAX_COMMENT_CHARACTERS;
  return (
    <TextField
      label={label}
      multiline
      value={value}
      note={`${count} / ${MAX_COMMENT_CHARACTERS}`}
      error={excess > 0 ? `Too long: shorten it by ${excess}.` : error}
      {...props}
    />
  );
}
