import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderClock from 'lucide-react-native/icons/folder-clock';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Printer from 'lucide-react-native/icons/printer';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPen from 'lucide-react-native/icons/user-pen';
import Users from 'lucide-react-native/icons/users';

import type { Permission, Schemas } from '@/shared/api/types';
import type { en } from '@/shared/i18n/en';

type Visit = Schemas['Visit'];

export interface ChartAction {
  name: keyof typeof en.chart.actions.names;
  group: (typeof ACTION_GROUPS)[number];
  icon: LucideIcon;
  /** The permission that the action needs in each status in which it is offered. */
  permissionByStatus: Partial<Record<Visit['status'], Permission>>;
  getPath: (visit: Visit) => string;
}

export const ACTION_GROUPS = ['care', 'chart', 'record', 'corrections'] as const;

const CHART_ACTIONS: ChartAction[] = [
  {
    name: 'requestTransfer',
    group: 'care',
    icon: ArrowRightLeft,
    permissionByStatus: { active: 'request_transfers' },
    getPath: ({ id }) => `/visits/${id}/request-transfer`,
  },
  {
    name: 'move',
    group: 'care',
    icon: Activity,
    permissionByStatus: { active: 'approve_transfers' },
    getPath: ({ id }) => `/visits/${id}/move`,
  },
  {
    name: 'bookOt',
    group: 'care',
    icon: CalendarClock,
    permissionByStatus: { active: 'manage_ot_cases' },
    getPath: ({ id }) => `/visits/${id}/book-ot`,
  },
  {
    name: 'discharge',
    group: 'care',
    icon: LogOut,
    permissionByStatus: { active: 'discharge_patients' },
    getPath: ({ id }) => `/visits/${id}/discharge`,
  },
  {
    name: 'addVitals',
    group: 'chart',
    icon: HeartPulse,
    permissionByStatus: { active: 'write_chart' },
    getPath: ({ id }) => `/visits/${id}/add-vitals`,
  },
  {
    name: 'addNote',
    group: 'chart',
    icon: FilePlus,
    permissionByStatus: { active: 'write_chart', discharged: 'write_chart' },
    getPath: ({ id }) => `/visits/${id}/add-note`,
  },
  {
    name: 'addComplaint',
    group: 'chart',
    icon: MessageSquarePlus,
    permissionByStatus: { active: 'write_chart' },
    getPath: ({ id }) => `/visits/${id}/add-complaint`,
  },
  {
    name: 'clinicalDetails',
    group: 'chart',
    icon: Stethoscope,
    permissionByStatus: { active: 'set_diagnosis', discharged: 'set_diagnosis' },
    getPath: ({ id }) => `/visits/${id}/clinical-details`,
  },
  {
    name: 'careTeam',
    group: 'record',
    icon: Users,
    permissionByStatus: { active: 'edit_care_team' },
    getPath: ({ id }) => `/visits/${id}/care-team`,
  },
  {
    name: 'addCharge',
    group: 'record',
    icon: IndianRupee,
    permissionByStatus: { active: 'add_charges', discharged: 'override_charges' },
    getPath: ({ id }) => `/visits/${id}/add-charge`,
  },
  {
    name: 'documents',
    group: 'record',
    icon: Printer,
    permissionByStatus: { active: 'view_facility', discharged: 'view_facility' },
    getPath: ({ id }) => `/visits/${id}/documents`,
  },
  {
    name: 'editPatient',
    group: 'record',
    icon: UserPen,
    permissionByStatus: {
      active: 'edit_patients',
      discharged: 'edit_patients',
      cancelled: 'edit_patients',
    },
    getPath: ({ patient_id }) => `/patient/${patient_id}/edit`,
  },
  {
    name: 'earlierVisits',
    group: 'record',
    icon: FolderClock,
    permissionByStatus: {
      active: 'view_facility',
      discharged: 'view_facility',
      cancelled: 'view_facility',
    },
    getPath: ({ patient_id }) => `/patient/${patient_id}`,
  },
  {
    name: 'reopen',
    group: 'corrections',
    icon: Undo2,
    permissionByStatus: { discharged: 'correct_visits' },
    getPath: ({ id }) => `/visits/${id}/reopen`,
  },
  {
    name: 'dischargeType',
    group: 'corrections',
    icon: FilePen,
    permissionByStatus: { discharged: 'correct_visits' },
    getPath: ({ id }) => `/visits/${id}/discharge-type`,
  },
  {
    name: 'cancelAdmission',
    group: 'corrections',
    icon: Ban,
    permissionByStatus: { active: 'correct_visits', discharged: 'correct_visits' },
    getPath: ({ id }) => `/visits/${id}/cancel-admission`,
  },
];

export function listAllowedActions(
  status: Visit['status'],
  permissions: Permission[],
): ChartAction[] {
  return CHART_ACTIONS.filter(({ permissionByStatus }) => {
    const permission = permissionByStatus[status];
    return permission !== undefined && permissions.includes(permission);
  });
}
