import { isNoteEditable } from './notes';

const note = { author_id: 'doctor', editable_until: '2027-01-08T10:30:00Z' };

test('the author can edit a note until its window ends', () => {
  expect(isNoteEditable(note, 'doctor', new Date('2027-01-08T10:30:00Z'))).toBe(true);
  expect(isNoteEditable(note, 'doctor', new Date('2027-01-08T10:30:01Z'))).toBe(false);
});

test("nobody can edit a colleague's note", () => {
  expect(isNoteEditable(note, 'nurse', new Date('2027-01-08T10:05:00Z'))).toBe(false);
});
