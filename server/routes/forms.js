import { dayOf } from '@eqi/core/periods';
import { FORM_NAMES, formFileName, formQuerySchema } from '@eqi/core/schemas/forms';
import { oneOf } from '@eqi/core/schemas/fields';
import { timestamp } from '../clock.js';
import { listMachines } from '../data/machines.js';
import { findOrganization } from '../data/organizations.js';
import { ApiError } from '../errors.js';
import { createFormMaker } from '../forms/maker.js';
import { idParams } from './access.js';
import { asFile } from './openapi.js';

const CONTENT_TYPES = { pdf: 'application/pdf', csv: 'text/csv; charset=utf-8' };

const answers = { 200: asFile(...Object.values(CONTENT_TYPES)) };

const schema = {
  params: idParams.extend({ form: oneOf(FORM_NAMES), format: oneOf(CONTENT_TYPES) }),
  querystring: formQuerySchema,
};

/** A label that is asked for and left out would go unnoticed on the sheet. */
async function readChosenCodes(db, site, list) {
  const codes = list.split(',').map((code) => code.trim().toUpperCase());
  const inUse = (await listMachines(db, site.id)).filter(({ status }) => status !== 'retired');
  const unknown = codes.find((code) => !inUse.some(({ qr_code }) => qr_code === code));
  if (unknown === undefined) return codes;
  throw new ApiError('not_found', `No machine in use at this site has the code “${unknown}”. Choose again.`);
}

export async function formRoutes(app, { db, config, clock }) {
  const makeForm = createFormMaker(config);

  app.get(
    '/sites/:id/forms/:form.:format',
    { config: { access: 'member', target: 'site', answers }, schema, exposeHeadRoute: false },
    async ({ target: site, params, query }, reply) => {
      const left = new AbortController();
      reply.raw.once('close', () => left.abort(new ApiError('invalid', 'The download was cancelled.')));
      const printedAt = timestamp(clock);
      const today = dayOf(printedAt, site.time_zone);
      const { from = `${today.slice(0, 7)}-01`, to = today, paper, spreadsheet, qr_codes } = query;
      const request = {
        ...{ form: params.form, format: params.format, site, from, to, paper, spreadsheet, printedAt },
        organization: (await findOrganization(db, site.org_id)).name,
        qrCodes: qr_codes && (await readChosenCodes(db, site, qr_codes)),
      };
      const { stream, size } = await makeForm(request, left.signal);
      return reply
        .type(CONTENT_TYPES[params.format])
        .header('content-length', size)
        .header('content-disposition', `attachment; filename="${formFileName(request)}"`)
        .send(stream);
    },
  );
}
