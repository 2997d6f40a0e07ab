// The process that maker.js starts. It is sent one job, and writes that form to its standard output.
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';

// The server has gone, so nobody waits for the form.
const giveUp = () => process.exit(1);
process.once('disconnect', giveUp);
const [{ database, request }] = await once(process, 'message');

// Loading the libraries is work too, so it waits until this process gives way to the server.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
const { writeForm } = await import('./writeForm.js');

await writeForm(database, request, process.stdout);
process.off('disconnect', giveUp).disconnect();
