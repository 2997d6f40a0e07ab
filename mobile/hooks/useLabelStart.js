import { readLabelPayload } from '@eqi/core/labels';
import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';
import { useWorkspace } from '../context/WorkspaceContext.js';

const NOT_OURS = {
  title: 'Not an inspection code',
  message: 'Look for the label with the management number.',
};
const LOOKING = { tone: 'info', title: 'Looking for this machine…' };

const unknownMachine = (wasRefreshed) => ({
  title: 'Unknown machine',
  message: wasRefreshed
    ? 'No machine has this label. Ask your administrator, or pick from the list.'
    : 'It is not on this phone. If it is new, try again where there is signal.',
});

/**
 * Starts an inspection from a QR code or NFC tag, by the phone's own copy of the site. `start` takes
 * `{payload, tagId}`. When it opens nothing, `notice` says why: a Notice's props, with a button as `action`.
 */
export function useLabelStart(method, { onOpen } = {}) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [notice, setNotice] = useState(null);
  const latest = useRef(null);

  function refuse(reason) {
    setNotice({ tone: 'warning', ...reason });
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  }

  function open(machine, label) {
    setNotice(null);
    onOpen?.(label, machine);
    navigation.navigate('Checklist', { machineId: machine.id, method });
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }

  function refuseOtherSite(siteId, label) {
    const title = 'This machine belongs to another site';
    const site = workspace.getState().sites.find(({ id, active }) => id === siteId && active);
    if (!site) return refuse({ title, message: 'Ask your administrator to move it here.' });
    async function switchSite() {
      await workspace.selectSite(site.id);
      start(label);
    }
    refuse({
      title,
      message: `It is at ${site.name}.`,
      action: { label: `Switch to ${site.name}`, onPress: switchSite },
    });
  }

  async function start(label) {
    latest.current = label;
    const qrCode = label.payload ? readLabelPayload(label.payload) : null;
    // The hardware id stands in only for a missing code. A hire firm's tag may hold a text of its own.
    const tagId = qrCode ? null : label.tagId;
    if (!qrCode && !tagId) return refuse(NOT_OURS);

    const find = () => workspace.getState().view?.findByLabel({ qrCode, tagId });
    let found = find();
    if (!found) {
      setNotice(LOOKING);
      const wasRefreshed = await workspace.refresh();
      if (latest.current !== label || !navigation.isFocused()) return;
      found = find();
      if (!found) return refuse(label.payload && !qrCode ? NOT_OURS : unknownMachine(wasRefreshed));
    }

    const { machine, siteId } = found;
    if (!machine) return refuseOtherSite(siteId, label);
    if (machine.status !== 'retired') return open(machine, label);
    refuse({
      title: `${machine.mgmt_no} is retired`,
      message: 'Do not use it. An administrator can bring it back.',
    });
  }

  return { notice, setNotice, start };
}
