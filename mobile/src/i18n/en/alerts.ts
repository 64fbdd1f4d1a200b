export const alerts = {
  title: 'Alerts',
  new: 'New',
  emptyTitle: 'No alerts',
  emptyMessage: 'New requests, and e-mails that could not be delivered, will show up here.',
  backToHome: 'Back to Home',
  limitReached: 'These are your latest {{count}} alerts.',
} as const;
