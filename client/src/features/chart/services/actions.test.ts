import { listAllowedActions } from './actions';

function listActionNames(...options: Parameters<typeof listAllowedActions>) {
  return listAllowedActions(...options).map(({ name }) => name);
}

test('an action is offered only with its permission', () => {
  expect(listActionNames('active', ['request_transfers'])).toEqual(['requestTransfer']);
});

test('a discharged visit can take a late note but no other chart entry', () => {
  expect(listActionNames('discharged', ['write_chart'])).toEqual(['addNote']);
});

test('only a discharged visit can be reopened', () => {
  expect(listActionNames('discharged', ['correct_visits'])).toContain('reopen');
  expect(listActionNames('active', ['correct_visits'])).not.toContain('reopen');
});

test('a cancelled visit offers only actions on the patient', () => {
  const names = listActionNames('cancelled', [
    'view_facility',
    'edit_patients',
    'write_chart',
    'correct_visits',
  ]);

  expect(names).toEqual(['editPatient', 'earlierVisits']);
});
