export const REMINDER_LISTS = [
  {
    value: "due",
    label: "Due",
    emptyTitle: "Nothing is due",
    emptyMessage: "Overdue reminders and today's are listed here.",
  },
  {
    value: "upcoming",
    label: "Upcoming",
    emptyTitle: "Nothing coming up",
    emptyMessage: "Reminders for later days and snoozed ones wait here.",
  },
  {
    value: "finished",
    label: "Finished",
    emptyTitle: "Nothing finished yet",
    emptyMessage: "Reminders that you finish or cancel are kept here.",
  },
] as const;

export type ReminderListName = (typeof REMINDER_LISTS)[number]["value"];
