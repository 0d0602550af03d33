import { screen, waitFor } from '@testing-library/react-native';

import { addMember, createHospital, createWard, registerPatient } from '../../support/hospital';
import { pressButton, pressControl, typeText } from '../support/actions';
import { fillAdmission } from '../support/admission';
import { respondWithError } from '../support/FakeNetwork';
import { dropNextResponse, launchBehindProxy, UNCONFIRMED_MESSAGE } from './steps';

const ADMISSION_REQUEST_PATTERN = /^POST \/visits$/;
const ADMITTED_MESSAGE = 'Ramesh Kulkarni is admitted to A-01';
const UNSAVED_CHANGES_MESSAGE = /^An earlier try admitted this patient to A-01.*were not saved/;

let app: Awaited<ReturnType<typeof launchBehindProxy>>;

beforeEach(async () => {
  const hospital = await createHospital();
  await createWard(hospital);
  await addMember(hospital.admin, 'doctor', 'Dr Iyer');
  const { id } = await registerPatient(hospital);
  app = await launchBehindProxy(hospital.admin, `/admit?patientId=${id}`);
  await fillAdmission('A-01');
});

/** Keeps the stored admission out of the cached patient until the app posts again. */
function blockPatientReadsUntilRetry() {
  app.network.fault = async (response, forwardRequest) => {
    if (response.req.url!.startsWith('/patients/')) {
      response.destroy();
      return;
    }
    if (response.req.method === 'POST') {
      app.network.fault = undefined;
    }
    const serverResponse = await forwardRequest();
    serverResponse.pipe(response.writeHead(serverResponse.statusCode!, serverResponse.headers));
  };
}

test('an admission opens its chart as soon as the patient is refreshed', async () => {
  dropNextResponse();

  await pressButton('Admit to A-01');

  await screen.findByRole('button', { name: 'More actions' });
  expect(screen.getByText(ADMITTED_MESSAGE)).toBeOnTheScreen();
});

describe('when the connection returns after a stored admission', () => {
  beforeEach(async () => {
    dropNextResponse(ADMISSION_REQUEST_PATTERN, () => app.network.setAirplaneMode(true));
    await pressButton('Admit to A-01');
    await screen.findByText(UNCONFIRMED_MESSAGE);
  });

  test('a changed rate is reported as not saved', async () => {
    await pressButton('Back');
    await screen.findByRole('radio', { name: 'Dr Rao' });
    await pressButton('Back');
    await typeText(/^Daily rate for this patient/, '1200');

    app.network.setAirplaneMode(false);

    expect(await screen.findByText(UNSAVED_CHANGES_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText(ADMITTED_MESSAGE)).not.toBeOnTheScreen();
  });

  test('a changed doctor is reported as not saved', async () => {
    await pressButton('Back');
    await pressControl('radio', 'Dr Iyer');

    app.network.setAirplaneMode(false);

    expect(await screen.findByText(UNSAVED_CHANGES_MESSAGE)).toBeOnTheScreen();
  });

  test('a changed complaint stays beside the report that it was not saved', async () => {
    await typeText('Admitting complaint', 'Chest pain and fever');

    app.network.setAirplaneMode(false);

    await screen.findByText(UNSAVED_CHANGES_MESSAGE);
    expect(screen.getByDisplayValue('Chest pain and fever')).toBeOnTheScreen();
  });

  test('the report of unsaved changes leads to the chart', async () => {
    jest.spyOn(app.device.dialogs, 'confirmAction').mockResolvedValue(true);
    await typeText('Admitting complaint', 'Chest pain and fever');
    app.network.setAirplaneMode(false);

    await pressButton('Open current visit');

    expect(await screen.findByRole('button', { name: 'More actions' })).toBeOnTheScreen();
  });

  test('a trailing space does not count as a change', async () => {
    await typeText('Admitting complaint', 'Chest pain ');

    app.network.setAirplaneMode(false);

    expect(await screen.findByText(ADMITTED_MESSAGE)).toBeOnTheScreen();
  });
});

test('a change that a retry sent is still reported as not saved once the patient is refreshed', async () => {
  dropNextResponse(ADMISSION_REQUEST_PATTERN, blockPatientReadsUntilRetry);
  await pressButton('Admit to A-01');
  await screen.findByText(UNCONFIRMED_MESSAGE);
  await typeText('Admitting complaint', 'Chest pain and fever');

  await pressButton('Retry');

  expect(await screen.findByText(UNSAVED_CHANGES_MESSAGE)).toBeOnTheScreen();
});

test('a change after an attempt that was not stored is admitted without a warning', async () => {
  app.network.fault = respondWithError(503);
  await pressButton('Admit to A-01');
  await screen.findByText(UNCONFIRMED_MESSAGE);
  await screen.findByText(/^Offline/);
  app.network.setAirplaneMode(false);
  await waitFor(() => expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen());
  await typeText('Admitting complaint', 'Chest pain and fever');

  await pressButton('Retry');

  expect(await screen.findByText(ADMITTED_MESSAGE)).toBeOnTheScreen();
});
