export const steps = {
  title: 'Steps taken',
  empty: 'No steps yet',
  help: 'Note when you told the office, called the center or had a visit. The center’s forms ask for these dates.',
  add: 'Add a step',
  one: 'Step',
  kind: 'What happened',
  note: 'Note',
  noteHint: 'Who you spoke to, and what was agreed',
  delete: 'Delete step',
  confirmDelete: 'Delete this step?',
} as const;
