// One attempt at one step. It ends as `{reply}`, as `{problem}` when only the worker can move it on,
// or as `{setback}` when a later attempt may do.
import { photoUpload } from '../api/photoUpload.js';

const PASSING_STATUSES = [401, 408, 425, 429];

const NO_SIGNAL = 'No signal. It is saved on this phone, and will be sent when there is signal.';
const NOT_OUR_SERVER = 'The network answered, but the server did not. This Wi-Fi may need a sign-in.';
const PHOTO_GONE = 'One of its photos is no longer on this phone. Everything else is sent without it.';
const FAULT_NOT_THERE = 'Its fault has not reached the server yet. The correction is sent once it has.';
const CHANGED_ELSEWHERE =
  'This inspection was changed on another phone. Compare it with the one in History, then remove this one.';

function request({ type, id, body }, file) {
  switch (type) {
    case 'report':
      return { method: 'post', url: '/faults', data: body };
    case 'inspection':
      return { method: 'put', url: `/inspections/${id}`, data: body };
    case 'correction':
      return { method: 'post', url: `/faults/${body.fault_id}/corrections`, data: body };
    case 'favorite':
      return { method: body.starred ? 'put' : 'delete', url: `/favorites/${id}`, data: {} };
    case 'photo':
      return photoUpload({ id, ...body, file });
  }
}

/** Only a reply that names the step's id, and an inspection's revision, acknowledges it. */
function judgeReply(step, data) {
  const unanswered = { setback: { reason: NOT_OUR_SERVER, offline: true } };
  if (data?.id !== step.id) return unanswered;
  if (step.type !== 'inspection') return { reply: data };
  if (data.revision > step.body.revision) return { problem: { status: 409, message: CHANGED_ELSEWHERE } };
  // The step already holds the answers.
  const { answers, ...reply } = data;
  return data.revision === step.body.revision ? { reply } : unanswered;
}

function judgeError(step, { offline, status, code, message, details, retryAfterMs }) {
  if (offline) return { setback: { reason: status ? NOT_OUR_SERVER : NO_SIGNAL, offline, retryAfterMs } };
  if (status >= 500 || PASSING_STATUSES.includes(status))
    return { setback: { reason: message, retryAfterMs } };
  if (code === 'already_inspected') return { problem: { status, message, existing: details.existing } };
  const isEarly = status === 404 && step.type === 'correction';
  return { problem: { status, message: isEarly ? FAULT_NOT_THERE : message } };
}

export async function deliver(step, { api, photoFiles, signal }) {
  let file;
  try {
    if (step.type === 'photo') file = await photoFiles.formPart(step.id);
  } catch {
    return { problem: { message: PHOTO_GONE } };
  }
  return api.request({ ...request(step, file), signal }).then(
    ({ data }) => judgeReply(step, data),
    (error) => judgeError(step, error),
  );
}
