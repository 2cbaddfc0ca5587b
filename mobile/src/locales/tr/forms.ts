export const forms = {
  editConflict:
    'Bu arada başka biri bunu değiştirdi. Yeniden kaydedersen onun değişikliklerinin yerini seninkiler alır.',
};
