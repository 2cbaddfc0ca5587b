export const TABS = ['Expenses', 'Chores', 'Todos', 'Bills', 'Chat'] as const;
export type TabName = (typeof TABS)[number];
