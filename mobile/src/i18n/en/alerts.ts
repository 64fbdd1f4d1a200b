export const alerts = {
  title: 'Alerts',
  new: 'New',
  emptyTitle: 'No alerts',
  emptyMessage: 'New requests, and e-mails that could not be delivered, will show up here.',
  backToHome: 'Back to Home',
  limitReached: 'These are your latest {{count}} alerts.',
  requestOpened: 'New request: {{type}}',
  outage: 'E-mails are delayed',
  outageBody: 'The mail server is not accepting e-mails. Postnook will keep trying.',
  failedBody: 'Resend it, or tell the person yourself.',
  moreFailed: 'More e-mails were not delivered',
  moreFailedBody: 'They are all under Needs attention on Home.',
} as const;
