import { t } from 'i18next';

import type { AuditEvent } from './auditEvents';

type DescribedEvent = Pick<AuditEvent, 'action' | 'details'>;

// The translation group of each detail that holds an enum value.
const ENUM_KEY_PREFIXES: Record<string, string> = {
  discharge_type: 'common.dischargeTypes',
  document: 'audit.documents',
  report: 'audit.reports',
  role: 'common.roles',
  target_kind: 'transfers.targets',
};

const OPTIONAL_DETAIL_NAMES = [
  'reason',
  'daily_rate_override',
  'admission_fee_override',
  'room_charge_override',
] as const;

/** `Voided a charge of ₹1,500` */
export function formatSentence({ action, details }: DescribedEvent): string {
  const params = Object.entries(details).map(([name, value]) => {
    const keyPrefix = ENUM_KEY_PREFIXES[name];
    return [name, keyPrefix ? t(`${keyPrefix}.${value}`, { defaultValue: String(value) }) : value];
  });
  return t(`audit.actions.${action}`, {
    count: Number(details.count ?? 1),
    replace: Object.fromEntries(params),
    // A newer server can record actions that this release does not know.
    defaultValue: t('audit.unknownAction', { action }),
  });
}

/** One line for each reason or price override that the event has. */
export function formatOptionalDetails({ details }: DescribedEvent): string[] {
  return OPTIONAL_DETAIL_NAMES.filter((name) => details[name]).map((name) =>
    t(`audit.details.${name}`, { value: String(details[name]) }),
  );
}
