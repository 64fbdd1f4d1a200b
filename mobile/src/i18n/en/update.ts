export const update = {
  title: 'Update Postnook',
  message: 'Your mailroom now needs a newer version. Update the app from where you installed it, then open it again.',
  waitingTitle_one: '{{count}} photo is safe on this phone',
  waitingTitle_other: '{{count}} photos are safe on this phone',
  waitingMessage: 'Uploading continues after the update. Don’t delete the app first.',
  version: 'This phone has version {{version}}',
} as const;
