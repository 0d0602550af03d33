import { isExists } from 'date-fns/isExists';
import { z } from 'zod';

import type { PatientPrefill } from '@/features/patients/services/patientForm';

const SEX_BY_GENDER: Record<string, string> = { M: 'male', F: 'female', O: 'other' };
const DAY_FIRST_DATE_PATTERN = /^(\d{1,2})[/-](\d{1,2})[/-](\d{4})$/;
const MOBILE_PATTERN = /^\+?(\d[\s-]?){10,12}$/;
// Without an ABHA number, one matching key such as `name` does not make JSON a card.
const MIN_DETAIL_COUNT = 2;

// A value of any other type, or a missing one, reads as empty.
const cardValue = z.union([z.string().trim(), z.number().transform(String)]).catch('');

const cardSchema = z.object({
  hidn: cardValue,
  name: cardValue,
  gender: cardValue,
  dob: cardValue,
  yearOfBirth: cardValue,
  monthOfBirth: cardValue,
  dayOfBirth: cardValue,
  mobile: cardValue,
  address: cardValue,
});

type Card = z.infer<typeof cardSchema>;

/** Returns the 14 digits of `text`, or undefined if it is not an ABHA number. */
export function parseAbha(text: string): string | undefined {
  const digits = text.replace(/[\s-]/g, '');
  return /^\d{14}$/.test(digits) ? digits : undefined;
}

/** Returns undefined if `text` is not an ABHA card's JSON. `today` is `YYYY-MM-DD`. */
export function parseAbhaCard(text: string, today: string): PatientPrefill | undefined {
  let card: Card;
  try {
    card = cardSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
  const details = {
    abha: parseAbha(card.hidn),
    name: card.name || undefined,
    sex: SEX_BY_GENDER[card.gender.toUpperCase()],
    mobile: MOBILE_PATTERN.test(card.mobile) ? card.mobile : undefined,
    address: card.address || undefined,
    ...parseBirthDetails(card, today),
  };
  const detailCount = Object.values(details).filter(Boolean).length;
  return details.abha || detailCount >= MIN_DETAIL_COUNT ? details : undefined;
}

/** A complete date gives `dob`. A year alone gives `age_years`, so that no birthday is invented. */
function parseBirthDetails(card: Card, today: string): Pick<PatientPrefill, 'dob' | 'age_years'> {
  const [, day = card.dayOfBirth, month = card.monthOfBirth, year = card.yearOfBirth] =
    DAY_FIRST_DATE_PATTERN.exec(card.dob) ?? [];
  if (!/^\d{4}$/.test(year)) {
    return {};
  }
  if (isExists(Number(year), Number(month) - 1, Number(day))) {
    return { dob: `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}` };
  }
  const [currentYear, currentMonth] = today.split('-');
  const isBirthdayAhead = Number(month) > Number(currentMonth);
  return { age_years: String(Number(currentYear) - Number(year) - (isBirthdayAhead ? 1 : 0)) };
}

function padTwoDigits(digits: string): string {
  return String(Number(digits)).padStart(2, '0');
}
