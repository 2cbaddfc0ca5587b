export const sync = {
  offline: 'Offline · last synced %{ago}',
  slow: 'Updating · last synced %{ago}',
  needsConnection: 'This needs a connection. Try again when you are online.',
  storageFull: 'This could not be saved, because the storage on this device is full.',
  pending: 'Pending',
  refused: 'Not sent: %{reason}',
  discarded: 'Discarded',
  stranded: 'Not sent',
  untitled: 'Unsent item',
  houseLost: 'You are no longer a member of %{house}.',
  otherHouse: 'Choose another house',
};
