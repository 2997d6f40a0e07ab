import { isLoopback } from '@eqi/core/addresses';
import { useServerData } from '../../hooks/useAdministration.js';
import { Notice } from '../ui/Notice.js';

const REMEDY = 'Whoever runs the server must set PUBLIC_URL to an HTTPS address that phones can reach.';

function findProblem(address) {
  if (isLoopback(address)) return `They lead to ${address}, which opens only on the server's own computer.`;
  if (!address.startsWith('https:')) {
    return `They lead to ${address}. Without HTTPS a phone can't scan, or start the app without signal.`;
  }
  return null;
}

/** Says so when invitation links lead where phones can't work. */
export function LinkWarning() {
  const { data } = useServerData('/auth/options', { isFixed: true });
  const problem = data && findProblem(data.public_url);
  return problem ? (
    <Notice tone="warning" title="Phones can't use invitation links" message={`${problem} ${REMEDY}`} />
  ) : null;
}
