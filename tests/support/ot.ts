import { admitPatient, createHospital, createWard, type Hospital } from './hospital';
import { getTimeFromNow } from './time';

export async function createOtRoom({ admin }: Hospital, name = 'OT 1') {
  return (await admin.api.post('/ot-rooms', { name, hourly_rate: '3000' })).data;
}

/** A hospital with "OT 1" at ₹3,000 an hour, and Ramesh Kulkarni in A-01 since two days ago. */
export async function createSurgicalHospital() {
  const hospital = await createHospital();
  const ward = await createWard(hospital);
  const admission = { admitted_at: getTimeFromNow(-2 * 24 * 60) };
  const visit = await admitPatient(hospital, ward.beds[0], { admission });
  return { ...hospital, ward, visit, room: await createOtRoom(hospital) };
}

type SurgicalHospital = Awaited<ReturnType<typeof createSurgicalHospital>>;

export async function requestOtCase({ doctor, visit }: SurgicalHospital, details: object = {}) {
  const body = { visit_id: visit.id, procedure: 'Appendectomy', ...details };
  return (await doctor.api.post('/ot-cases', body)).data;
}

export function scheduleOtCase(hospital: SurgicalHospital, scheduledAt: string, details = {}) {
  const slot = { ot_room_id: hospital.room.id, scheduled_at: scheduledAt };
  return requestOtCase(hospital, { ...slot, ...details });
}

export async function startOtCase(hospital: SurgicalHospital, details = {}) {
  const { id } = await scheduleOtCase(hospital, getTimeFromNow(0), details);
  return (await hospital.doctor.api.post(`/ot-cases/${id}/start`)).data;
}
