import { z } from 'zod';

const ADDRESS = /^(https?:\/\/)?((?:[^\s/?#@:]+|\[[\da-f:]+\])(?::\d+)?)(?:[/?#]\S*)?$/;

/**
 * A server's origin from whatever was typed or pasted: a bare host, or any link into it. One spelling
 * matters, since a phone's records are kept by server.
 */
export const serverAddress = z
  .string()
  .overwrite((typed) => typed.normalize('NFKC').trim().toLowerCase())
  .regex(ADDRESS, 'Type the server’s address, such as inspections.example.com.')
  .transform((address) => {
    const [, scheme = 'https://', host] = ADDRESS.exec(address);
    return scheme + host.replace(scheme === 'https://' ? /:443$/ : /:80$/, '');
  });
