import { isTaskOverdue } from './progress';

const SUGGESTED_VISIT = {
  stageId: 'retrieval',
  type: 'visit',
  dueDate: '2027-01-19',
  dueTime: null,
  auto: true,
  done: false,
};

it.each([
  [{}, 'current', false],
  [{}, 'upcoming', true],
  [{ dueTime: '08:30' }, 'current', true],
  [{ type: 'bloodwork' }, 'current', true],
  [{ done: true }, 'upcoming', false],
  [{ dueDate: '2027-01-21' }, 'upcoming', false],
])(
  'isTaskOverdue for a suggested visit with %j in a stage that is %s is %s',
  (fields, status, expected) => {
    const cycle = { stages: [{ id: 'retrieval', status }] };

    expect(isTaskOverdue({ ...SUGGESTED_VISIT, ...fields }, cycle, '2027-01-21')).toBe(expected);
  },
);
