// A phone's network, in a clock's time, with the real server at the far end.

const CONNECTIONS = 6;
const HEADER_BYTES = 600;
// TCP, then TLS 1.3.
const HANDSHAKE_ROUND_TRIPS = 2;
const NEVER = new Promise(() => {});

/** Gives a function that carries some bytes. Everything that is being carried shares the rate equally. */
function createPipe(clock, bitsPerSecond) {
  const transfers = new Set();
  const bytesPerMs = bitsPerSecond / 8000;
  let since = clock.now();
  let timer;

  function share(joining) {
    const carried = ((clock.now() - since) * bytesPerMs) / transfers.size;
    since = clock.now();
    for (const transfer of transfers) {
      transfer.left -= carried;
      if (transfer.left <= 0 && transfers.delete(transfer)) transfer.resolve();
    }
    if (joining) transfers.add(joining);
    clock.clearTimeout(timer);
    const least = Math.min(...[...transfers].map((transfer) => transfer.left));
    if (transfers.size > 0) timer = clock.setTimeout(share, Math.ceil((least * transfers.size) / bytesPerMs));
  }
  return (bytes) => new Promise((resolve) => share({ left: bytes + HEADER_BYTES, resolve }));
}

const sizeOf = (data = '') =>
  typeof data === 'string'
    ? Buffer.byteLength(data)
    : [...data.values()].reduce((sum, part) => sum + (part.size ?? 100), 0);

/** Hands a request to the stand-in without a socket. */
export async function serve(standIn, { method, url, headers, data }) {
  const form = data instanceof FormData && new Response(data);
  const reply = await standIn.app.inject({
    method,
    url: `/api${url}`,
    headers: { ...headers, ...(form && { 'Content-Type': form.headers.get('content-type') }) },
    payload: form ? Buffer.from(await form.arrayBuffer()) : data,
  });
  return { status: reply.statusCode, headers: reply.headers, data: reply.body };
}

/**
 * An axios adapter, with `setUp(false)` for no signal. `meddle(request, deliver)` stands between the
 * link and the server: it gives the reply, or never settles to lose it. `jitter` is the share by which
 * each crossing may be shorter or longer.
 */
export function createLink({ clock, standIn, roundTripMs, jitter = 0, meddle }) {
  const upload = createPipe(clock, 1_000_000);
  const download = createPipe(clock, 4_000_000);
  const waiting = [];
  let free = CONNECTIONS;
  let idle = 0;
  let outage = 0;
  let up = true;

  const cross = () => clock.sleep((roundTripMs / 2) * (1 + jitter * (2 * clock.random() - 1)));

  async function exchange(config) {
    const began = outage;
    const lostIfDropped = () => began !== outage && NEVER;
    if (idle > 0) idle -= 1;
    else await clock.sleep(HANDSHAKE_ROUND_TRIPS * roundTripMs);
    await upload(sizeOf(config.data));
    await cross().then(lostIfDropped);
    const response = await meddle(config, () => clock.track(serve(standIn, config)));
    await download(sizeOf(response.data));
    await cross().then(lostIfDropped);
    idle += 1;
    return { ...response, config };
  }

  async function adapter(config) {
    if (!up || config.signal?.aborted) throw new Error('No signal');
    let timer;
    const givenUp = new Promise((resolve, reject) => {
      timer = clock.setTimeout(() => reject(new Error('Timed out')), config.timeout);
      config.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
    });
    const connection = free-- > 0 ? Promise.resolve() : new Promise((resolve) => waiting.push(resolve));
    let over = false;
    try {
      return await Promise.race([givenUp, connection.then(() => (over ? NEVER : exchange(config)))]);
    } finally {
      over = true;
      clock.clearTimeout(timer);
      connection.then(() => {
        free += 1;
        waiting.shift()?.();
      });
    }
  }

  return Object.assign(adapter, {
    /** Requests that are under way when the signal goes get no answer at all. */
    setUp(value) {
      up = value;
      if (up) return;
      outage += 1;
      idle = 0;
    },
  });
}
