import { pressButton, pressControl, typeText } from './actions';

/** Fills the admit sheet from its first step to its last, without confirming. */
export async function fillAdmission(bedLabel: string) {
  await chooseBed(bedLabel);
  await pressButton('Continue');
  await fillCareTeamAndComplaint();
}

export async function chooseBed(bedLabel: string) {
  await pressControl('radio', bedLabel);
  await pressButton(`Continue with ${bedLabel}`);
}

export async function fillCareTeamAndComplaint() {
  await pressControl('radio', 'Dr Rao');
  await pressButton('Continue');
  await typeText('Admitting complaint', 'Chest pain');
}
