import admissions from './admissions.json';
import audit from './audit.json';
import auth from './auth.json';
import beds from './beds.json';
import charges from './charges.json';
import chart from './chart.json';
import common from './common.json';
import corrections from './corrections.json';
import dashboard from './dashboard.json';
import documents from './documents.json';
import facilities from './facilities.json';
import live from './live.json';
import offline from './offline.json';
import ot from './ot.json';
import patients from './patients.json';
import reports from './reports.json';
import rounds from './rounds.json';
import scanner from './scanner.json';
import settings from './settings.json';
import setup from './setup.json';
import shell from './shell.json';
import staff from './staff.json';
import timeline from './timeline.json';
import transfers from './transfers.json';
import vitals from './vitals.json';
import wardList from './wardList.json';

export const en = {
  admissions,
  audit,
  auth,
  beds,
  charges,
  chart,
  common,
  corrections,
  dashboard,
  documents,
  facilities,
  live,
  offline,
  ot,
  patients,
  reports,
  rounds,
  scanner,
  settings,
  setup,
  shell,
  staff,
  timeline,
  transfers,
  vitals,
  wardList,
};
