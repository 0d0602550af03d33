// Arranges test data through the real API. Each test creates its own facility.
import { randomInt } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import type { Session } from '@/shared/session/sessionStorage';

export interface Account {
  mobile: string;
  session: Session;
  api: AxiosInstance;
}

export interface Member extends Account {
  staffId: string;
}

export interface Hospital {
  admin: Member;
  doctor: Member;
}

export function generateMobile(): string {
  return String(randomInt(7_000_000_000, 9_000_000_000));
}

function createApi(session: Partial<Session> = {}): AxiosInstance {
  const api = axios.create({
    baseURL: process.env.TEST_API_URL,
    headers: {
      Authorization: session.token && `Bearer ${session.token}`,
      'X-Facility-Id': session.facilityId,
    },
  });
  api.interceptors.response.use(undefined, ({ config, message, response }) => {
    throw new Error(`${config.method} ${config.url}: ${message} ${JSON.stringify(response?.data)}`);
  });
  return api;
}

export async function fetchLatestCode(mobile: string): Promise<string> {
  return (await createApi().get('/dev/sms/latest', { params: { mobile } })).data.code;
}

export async function createAccount(mobile = generateMobile()): Promise<Account> {
  await createApi().post('/auth/otp/request', { mobile });
  const code = await fetchLatestCode(mobile);
  const { token } = (await createApi().post('/auth/otp/verify', { mobile, code })).data;
  const api = createApi({ token });
  const userId = (await api.get('/me')).data.id;
  return { mobile, api, session: { token, userId, signedInAt: new Date().toISOString() } };
}

export function selectFacility(
  account: Omit<Account, 'api'>,
  facilityId: string,
  staffId: string,
): Member {
  const session = { ...account.session, facilityId };
  return { mobile: account.mobile, session, staffId, api: createApi(session) };
}

export async function createFacility(account: Account, name = 'Sunrise Hospital'): Promise<Member> {
  const details = {
    name,
    type: 'Hospital',
    city: 'Pune',
    state: 'Maharashtra',
    licence_no: 'MH-1',
  };
  const { data: facility } = await account.api.post('/facilities', details);
  return selectFacility(account, facility.id, facility.staff_id);
}

export async function addMember(admin: Member, role: string, name: string): Promise<Member> {
  const account = await createAccount();
  const { data: staff } = await admin.api.post('/staff', { mobile: account.mobile, name, role });
  return selectFacility(account, admin.session.facilityId!, staff.id);
}

/** A facility with an admin, "Dr Rao" and no wards. */
export async function createHospital(): Promise<Hospital> {
  const account = await createAccount();
  await account.api.patch('/me', { name: 'Asha Nair', role: 'admin' });
  const admin = await createFacility(account);
  return { admin, doctor: await addMember(admin, 'doctor', 'Dr Rao') };
}

export async function createWard(
  { admin }: Hospital,
  {
    name = 'Ward A',
    kind = 'general',
    dailyRate = '1500',
    bedLabels = ['A-01', 'A-02', 'A-03'],
  } = {},
) {
  const { data: wardType } = await admin.api.post('/ward-types', {
    name: `${name} type`,
    kind,
    daily_rate: dailyRate,
  });
  const { data: ward } = await admin.api.post('/wards', { name, ward_type_id: wardType.id });
  const beds = [];
  for (const label of bedLabels) {
    beds.push((await admin.api.post('/beds', { ward_id: ward.id, label })).data);
  }
  return { ...ward, beds };
}

export async function registerPatient({ admin }: Hospital, details: object = {}) {
  const defaults = {
    name: 'Ramesh Kulkarni',
    sex: 'male',
    age_years: 64,
    mobile: generateMobile(),
  };
  return (await admin.api.post('/patients', { ...defaults, ...details })).data;
}

export async function admitPatient(
  hospital: Hospital,
  bed: { id: string },
  { patient = {}, admission = {} } = {},
) {
  const { data: visit } = await hospital.admin.api.post('/visits', {
    patient_id: (await registerPatient(hospital, patient)).id,
    bed_id: bed.id,
    primary_doctor_id: hospital.doctor.staffId,
    admitting_complaint: 'Fever for three days',
    ...admission,
  });
  return visit;
}
