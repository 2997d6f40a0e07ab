import { useChange } from '../../hooks/useAdministration.js';
import { confirm } from '../Modal/questions.js';
import { Button } from '../ui/Button.js';
import { ErrorNotice } from '../ui/Notice.js';

/** Retires a machine, or brings a retired one back. */
export function Retirement({ machine }) {
  const change = useChange((api, action) => api.post(`/machines/${machine.id}/${action}`));

  async function retire() {
    const agreed = await confirm({
      title: `Retire ${machine.mgmt_no}?`,
      message: 'Nobody can inspect it until you bring it back. Its QR code and history are kept.',
      label: 'Retire',
      variant: 'danger',
    });
    if (agreed) change.mutate('retire');
  }

  const button =
    machine.status === 'retired'
      ? {
          label: 'Bring back',
          icon: 'arrow-undo',
          variant: 'outline',
          onPress: () => change.mutate('restore'),
        }
      : { label: 'Retire machine', icon: 'archive-outline', variant: 'dangerOutline', onPress: retire };
  return (
    <>
      <ErrorNotice error={change.error} />
      <Button {...button} busy={change.isPending} />
    </>
  );
}
