import { addMember, admitPatient, createHospital, createWard, type Member } from './hospital';

/** A complete entry in which every parameter scores 0. */
export const NORMAL_VITALS = {
  pulse: 72,
  spo2: 98,
  sys_bp: 120,
  dia_bp: 78,
  temp_c: '37.00',
  resp_rate: 16,
  is_on_oxygen: false,
  consciousness_level: 'alert',
} as const;

/** A hospital with "Sister Mary" and Ramesh Kulkarni in bed A-01. */
export async function createChart(options: Parameters<typeof admitPatient>[2] = {}) {
  const hospital = await createHospital();
  const nurse = await addMember(hospital.admin, 'nurse', 'Sister Mary');
  const { beds } = await createWard(hospital, { bedLabels: ['A-01'] });
  const visit = await admitPatient(hospital, beds[0], options);
  return { ...hospital, nurse, visit, chartPath: `/visits/${visit.id}` };
}

export async function recordVitals(author: Member, visit: { id: string }, body: object) {
  return (await author.api.post(`/visits/${visit.id}/vitals`, body)).data;
}
