// An organisation and its people, made over HTTP. This imports nothing of the server, so Jest can use it.
import { randomUUID } from 'node:crypto';
import axios from 'axios';

const PASSWORD = 'correct horse battery';

const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

/**
 * Calls the API with a token, or with none. Paths start after /api. `get`, `put`, `post` and `delete`
 * give the reply's body and throw on a refusal; `request` gives `{status, body, headers}` whatever it is.
 */
export function createCaller(url, token) {
  async function request(method, path, data, { headers, ...options } = {}) {
    const reply = await axios.request({
      method,
      url: `${url}/api${path}`,
      data,
      // A connection that was kept open would fail the first call after a restart.
      headers: { connection: 'close', ...(token && { authorization: `Bearer ${token}` }), ...headers },
      adapter: 'http',
      proxy: false,
      maxRedirects: 0,
      validateStatus: null,
      ...options,
    });
    return { status: reply.status, body: reply.data, headers: reply.headers };
  }

  const expectingSuccess = (method) => async (path, data, options) => {
    const { status, body } = await request(method, path, data, options);
    if (status < 300) return body;
    const error = new Error(`${method} ${path} gave ${status}: ${JSON.stringify(body)}`);
    throw Object.assign(error, { status, code: body.error?.code, body });
  };

  const [get, put, post, remove] = ['GET', 'PUT', 'POST', 'DELETE'].map(expectingSuccess);
  return { request, get, put, post, delete: remove };
}

/** `server` is a stand-in, or `{url, setupCode}` for any other server. */
export async function createWorld(server, { timeZone = 'UTC' } = {}) {
  const { url } = server;
  const anonymous = createCaller(url);
  const newEmail = (name) => `${name}-${randomUUID().slice(0, 8)}@example.com`;
  const toPerson = (session) => ({
    ...session,
    email: session.member.email,
    password: PASSWORD,
    ...createCaller(url, session.token),
  });

  const admin = toPerson(
    await anonymous.post('/setup', {
      code: server.setupCode ?? (await server.newSetupCode()),
      organization: 'Demo Construction',
      site: { name: 'Demo Site', time_zone: timeZone },
      email: newEmail('admin'),
      password: PASSWORD,
      display_name: 'Demo Admin',
    }),
  );
  const [site] = admin.sites;
  const types = await admin.get('/equipment-types');
  let siteCount = 1;
  let machineCount = 0;

  async function addMember(roles, siteIds = [site.id], name = `Demo ${capitalised(roles[0])}`) {
    const { code } = await admin.post('/invitations', {
      email: newEmail(roles[0]),
      roles,
      site_ids: siteIds,
    });
    return toPerson(
      await anonymous.post('/invitations/accept', { code, display_name: name, password: PASSWORD }),
    );
  }

  async function addSite(fields) {
    const name = `Demo Site ${++siteCount}`;
    const added = await admin.put(`/sites/${randomUUID()}`, { name, time_zone: timeZone, ...fields });
    admin.member.site_ids.push(added.id);
    admin.sites.push(added);
    return added;
  }

  function addMachine({ type = 'Mobile crane', id = randomUUID(), ...fields } = {}) {
    const found = types.find(({ name }) => name.toLowerCase() === type.toLowerCase());
    if (!found) throw new Error(`The catalogue has no type named ${type}.`);
    return admin.put(`/machines/${id}`, {
      site_id: site.id,
      type_id: found.id,
      name: found.name,
      mgmt_no: `M-${String(++machineCount).padStart(3, '0')}`,
      owner: 'Demo Plant Hire',
      ...fields,
    });
  }

  const inspector = await addMember(['inspector']);
  const repairer = await addMember(['repairer']);
  const approver = await addMember(['approver']);
  return { url, site, anonymous, admin, inspector, repairer, approver, addMember, addSite, addMachine };
}
