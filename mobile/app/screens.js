import { ApprovalQueueScreen } from './ApprovalQueueScreen.js';
import { BulkCheckScreen } from './BulkCheckScreen.js';
import { BulkSheetsScreen } from './BulkSheetsScreen.js';
import { ChecklistScreen } from './ChecklistScreen.js';
import { CorrectionScreen } from './CorrectionScreen.js';
import { FaultDetailScreen } from './FaultDetailScreen.js';
import { FaultsScreen } from './FaultsScreen.js';
import { FavoritesScreen } from './FavoritesScreen.js';
import { FromHistoryScreen } from './FromHistoryScreen.js';
import { HistoryScreen } from './HistoryScreen.js';
import { HomeScreen } from './HomeScreen.js';
import { InspectionDetailScreen } from './InspectionDetailScreen.js';
import { InviteScreen } from './InviteScreen.js';
import { ItemEditorScreen } from './ItemEditorScreen.js';
import { MachineEditorScreen } from './MachineEditorScreen.js';
import { MachinePickerScreen } from './MachinePickerScreen.js';
import { MachinesScreen } from './MachinesScreen.js';
import { MemberEditorScreen } from './MemberEditorScreen.js';
import { MembersScreen } from './MembersScreen.js';
import { QueueScreen } from './QueueScreen.js';
import { ReadNfcScreen } from './ReadNfcScreen.js';
import { ReportFaultScreen } from './ReportFaultScreen.js';
import { ScanScreen } from './ScanScreen.js';
import { SiteEditorScreen } from './SiteEditorScreen.js';
import { SiteSelectScreen } from './SiteSelectScreen.js';
import { SitesScreen } from './SitesScreen.js';

// Params go into the browser build's address, so they are ids and other short strings.
// A screen is drawn only once the site is on the phone, unless it says `needsNoSite`.
// `action` names what its user must be allowed to do (core/permissions.js).
export const SCREENS = {
  Home: { component: HomeScreen },
  SiteSelect: { component: SiteSelectScreen, needsNoSite: true },
  Queue: { component: QueueScreen, needsNoSite: true },

  Faults: { component: FaultsScreen },
  FaultDetail: { component: FaultDetailScreen },
  ReportFault: { component: ReportFaultScreen },
  Correction: { component: CorrectionScreen, action: 'correct' },

  Scan: { component: ScanScreen, action: 'inspect' },
  MachinePicker: { component: MachinePickerScreen, action: 'inspect' },
  ReadNfc: { component: ReadNfcScreen, action: 'inspect' },
  Favorites: { component: FavoritesScreen, action: 'inspect' },
  FromHistory: { component: FromHistoryScreen, action: 'inspect' },
  BulkCheck: { component: BulkCheckScreen, action: 'inspect' },
  BulkSheets: { component: BulkSheetsScreen, action: 'inspect' },
  Checklist: { component: ChecklistScreen, action: 'inspect' },

  History: { component: HistoryScreen },
  InspectionDetail: { component: InspectionDetailScreen },
  ApprovalQueue: { component: ApprovalQueueScreen, action: 'approve' },
  Machines: { component: MachinesScreen, action: 'administer' },
  MachineEditor: { component: MachineEditorScreen, action: 'administer' },
  ItemEditor: { component: ItemEditorScreen, action: 'administer' },
  Members: { component: MembersScreen, action: 'administer' },
  MemberEditor: { component: MemberEditorScreen, action: 'administer' },
  Invite: { component: InviteScreen, action: 'administer' },
  Sites: { component: SitesScreen, action: 'administer' },
  SiteEditor: { component: SiteEditorScreen, action: 'administer' },
};
