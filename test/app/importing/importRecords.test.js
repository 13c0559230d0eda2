import { createLogbook } from '@platespeak/rules/logbook';
import { readWorkoutExport } from '@platespeak/rules/workoutExport';
import {
  newRecordsOfWorkouts,
  recordsToUndo,
} from '../../../app/src/features/importing/utils/importRecords.js';
import { NOW, record } from '../../support/records.js';

const HEADER = 'Date,Workout Name,Exercise Name,Set Order,kg,Reps';
const ROWS = [
  '2025-01-06 18:00:41,Push,Bench Press,1,80,5',
  '2025-01-06 18:00:41,Push,Bench Press,2,80,5',
];

const newRecordsOf = (rows, logbook) =>
  newRecordsOfWorkouts(readWorkoutExport([HEADER, ...rows].join('\n')).workouts, logbook).map(
    record,
  );
const imported = () => newRecordsOf(ROWS, createLogbook());

test('a newer export adds only what is new, even in the middle of a workout', () => {
  const added = newRecordsOf(
    ['2025-01-06 18:00:41,Push,Dip,1,0,8', ...ROWS],
    createLogbook(imported()),
  );
  expect(added).toMatchObject([{ name: 'Dip' }, { reps: 8 }]);
});

test('an export that a spreadsheet has stripped of seconds adds nothing', () => {
  const stripped = ROWS.map((row) => row.replace(':41', ''));
  expect(newRecordsOf(stripped, createLogbook(imported()))).toEqual([]);
});

test('an import killed halfway is completed by the next', () => {
  expect(newRecordsOf(ROWS, createLogbook(imported().slice(0, 3)))).toEqual(imported().slice(3));
});

test('an undone import can be imported again', () => {
  const undone = createLogbook(recordsToUndo(imported(), createLogbook()));
  expect(newRecordsOf(ROWS, undone)).toEqual(imported());
});

test('a workout that the user deleted stays deleted', () => {
  const deleted = createLogbook(imported().map((each) => ({ ...each, deletedAt: NOW })));
  expect(newRecordsOf(ROWS, deleted)).toEqual([]);
});
