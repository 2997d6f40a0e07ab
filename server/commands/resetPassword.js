import { createInterface } from 'node:readline';
import { resetPassword as storePassword } from '../services/accounts.js';
import { withDatabase } from './existingData.js';

/** Asked for, since an argument would show in the shell's history. With no output, nothing typed is echoed. */
async function askForPassword() {
  const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  process.stdout.write('New password: ');
  const { done, value } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  process.stdout.write('\n');
  if (done) throw new Error('No password was typed, so nothing was changed.');
  return value;
}

export const resetPassword = (config, email) =>
  withDatabase(config, async (context) => {
    const member = await storePassword(context, email, await askForPassword());
    console.log(`${member.email} has the new password, and is signed out everywhere.`);
    if (!member.active) console.log('The account is deactivated: an administrator must reactivate it.');
  });
