export const forms = {
  editConflict:
    'Someone else changed this in the meantime. Save again to replace their changes with yours.',
};
