export const erasure = {
  export: {
    action: 'Export their data',
    hint: 'One file of everything held about them',
    title: 'Export {{name}}’s data',
    message:
      'You get one file that opens in any browser. It has their details, packages, history, photos and signatures, and your staff’s notes. Read it before you pass it on.',
    confirm: 'Export and share',
    progress: '{{completedCount, number}} of {{totalCount, number}}',
  },
  erase: {
    action: 'Erase this person',
    hint: 'Remove their details for good',
    title: 'Erase {{name}}?',
    message:
      'Their names, addresses, photos, signatures and guests are deleted, here and on every phone. Their packages are still counted. This can’t be undone.',
    household: 'Their household is erased with them',
    nameLabel: 'Type {{name}} to confirm',
    confirm: 'Erase for good',
    openItemsHint: 'Hand over, forward or return everything first. Then they can be erased.',
    back: 'Back to their packages',
  },
  dependant: {
    action: 'Erase a housemate or guest',
    hint: 'Only that one person',
    title: 'Who should be erased?',
    memberMessage:
      'Their name, and the labels, notes and photos of their packages, are deleted here and on every phone. {{name}} stays. This can’t be undone.',
    guestMessage:
      'Their name, photos and signatures are deleted here and on every phone. {{name}} stays. This can’t be undone.',
    done: '{{name}} was erased',
  },
  status: {
    running: 'Erasing…',
    runningHint: 'You can leave this screen or close the app. It finishes by itself.',
    percent: '{{percent}}% done',
    pending: 'This person is being erased',
    interrupted: 'The erasure was interrupted',
    pendingHint: 'It carries on by itself within 20 minutes, or you can continue it now.',
    continue: 'Continue now',
    complete: 'Erased on {{date}}',
    completeHint:
      'Their packages are still counted, without a name. Take them off your own list too, or the next import adds them again.',
  },
  item: {
    title: 'Personal details were erased',
    message: 'The label, notes and photos are gone. The package is still counted.',
  },
} as const;
