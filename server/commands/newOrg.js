import { createSetupLink } from '../services/organizations.js';
import { withDatabase } from './existingData.js';

export async function newOrg(config) {
  const link = await withDatabase(config, createSetupLink);
  console.log(`Open this link to set up another organisation. It works once:\n  ${link}`);
}
