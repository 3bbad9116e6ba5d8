export const notes = { title: 'Paste notes' } as const;
