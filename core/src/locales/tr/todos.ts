export const todos = {
  errors: {
    todo_limit: 'Bir evde en fazla %{limit} açık görev olabilir. Önce birini tamamla veya sil.',
  },
  notices: {
    todo_done: { title: '%{actor} bir görevi tamamladı', body: '%{text}' },
    todo_assigned: { title: '%{actor} sana bir görev verdi', body: '%{text}' },
  },
};
