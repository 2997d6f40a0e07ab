import { read } from 'read';
import { resetPassword as storePassword } from '../services/accounts.js';
import { withDatabase } from './existingData.js';

export const resetPassword = (config, email) =>
  withDatabase(config, async (context) => {
    // Asked for, since an argument would show in the shell's history and the process list.
    const password = await read({ prompt: 'New password:', silent: true });
    const member = await storePassword(context, email, password);
    console.log(`\n${member.email} has the new password, and is signed out everywhere.`);
    if (!member.active) console.log('The account is deactivated: an administrator must reactivate it.');
  });
