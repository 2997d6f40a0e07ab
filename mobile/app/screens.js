import { ChecklistScreen } from './ChecklistScreen.js';
import { HomeScreen } from './HomeScreen.js';
import { MachinePickerScreen } from './MachinePickerScreen.js';
import { QueueScreen } from './QueueScreen.js';
import { ScanScreen } from './ScanScreen.js';
import { SiteSelectScreen } from './SiteSelectScreen.js';

// Params go into the browser build's address, so they are ids and other short strings.
// A screen is drawn only once the site is on the phone, unless it says `needsNoSite`.
// `action` names what its user must be allowed to do (core/permissions.js).
export const SCREENS = {
  Home: { component: HomeScreen },
  SiteSelect: { component: SiteSelectScreen, needsNoSite: true },
  Queue: { component: QueueScreen, needsNoSite: true },

  Scan: { component: ScanScreen, action: 'inspect' },
  MachinePicker: { component: MachinePickerScreen, action: 'inspect' },
  Checklist: { component: ChecklistScreen, action: 'inspect' },
};
