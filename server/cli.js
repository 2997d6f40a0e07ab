#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import { backup, restore } from './commands/backup.js';
import { newOrg } from './commands/newOrg.js';
import { resetPassword } from './commands/resetPassword.js';
import { start } from './commands/start.js';
import { readConfig } from './config.js';

const SETTINGS = `
Settings, from the environment. Give every command the same ones as the server:
  PORT          the port to listen on (3000)
  HOST          the address to listen on (127.0.0.1: this computer only)
  PUBLIC_URL    the address that people use, for links
  DATA_DIR      the folder for the SQLite database and the photos (./data)
  DATABASE_URL  postgres://… to use PostgreSQL in place of SQLite
  TRUST_PROXY   the addresses of your HTTPS proxies
docs/server.md has the rest, and docs/accounts.md those for mail and single sign-on.`;

const { version, description } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));
const program = new Command('eqi').description(description).version(version).showHelpAfterError();
program.addHelpText('after', SETTINGS);

function addCommand(usage, summary, run) {
  const command = program.command(usage).description(summary);
  command.action(() => run(readConfig(process.env), ...command.args));
}

addCommand(
  'start',
  'serve the API, the web app and the phone app; the first start prints a set-up link',
  start,
);
addCommand('new-org', 'print a set-up link for another organisation', newOrg);
addCommand('backup <folder>', 'copy the database and photos to a new folder, while the server runs', backup);
addCommand('restore <folder>', 'copy a backup into a DATA_DIR that has no database', restore);
addCommand('reset-password <email>', "ask for a member's new password, and sign them out", resetPassword);

try {
  await program.parseAsync();
} catch (error) {
  // A failed connection to a name with several addresses has a code and no message.
  console.error(`eqi: ${error.message || error.code}`);
  process.exitCode = 1;
}
