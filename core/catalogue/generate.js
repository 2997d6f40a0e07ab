import { writeFileSync } from 'node:fs';
import { compileCatalogue } from './compile.js';
import { outputsOf } from './outputs.js';

const types = compileCatalogue();
for (const [file, content] of outputsOf(types)) writeFileSync(file, content);
console.log(`Wrote ${types.length} types.`);
