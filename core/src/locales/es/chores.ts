export const chores = {
  errors: {
    chore_limit: 'Una casa puede tener hasta %{limit} tareas. Elimina alguna antes.',
    chore_needs_someone: 'Pon al menos a una persona en la rueda.',
    chore_repeated_member: 'Cada persona solo puede estar una vez en la rueda.',
    chore_not_on_wheel: 'Elige a alguien que esté en la rueda.',
    chore_paused: 'Esta tarea está en pausa.',
    chore_turn_changed: 'Este turno ha cambiado mientras tanto. Vuelve a mirar la tarea.',
    chore_not_latest: 'Solo se puede deshacer el último turno hecho.',
    chore_not_your_turn: 'Solo quien tiene el turno o un admin puede cederlo.',
    chore_receiver_away: 'Esa persona está ausente el día de este turno.',
    away_backwards: 'El último día no puede ser anterior al primero.',
    away_over: 'Estas fechas ya pasaron.',
    away_limit: 'Cada persona puede planear hasta %{limit} ausencias.',
    away_not_yours: 'Solo un admin puede cambiar las ausencias de otra persona.',
  },
  notices: {
    chore_turn: { title: 'Tu próximo turno: %{name}', body: 'Te toca el %{date}.' },
    chore_handed: { title: '%{actor} te cedió un turno', body: '«%{name}» te toca el %{date}.' },
    chore_reopened: {
      title: 'Te toca otra vez: %{name}',
      body: '%{actor} marcó el turno del %{date} como no hecho.',
    },
    chore_due: { title: 'Te toca: %{name}', body: 'Para el %{date}. %{description}' },
  },
  mail: {
    reminder: {
      subject: '%{title} (%{house})',
      text: '%{title}\n%{body}\n\nAbre Evenhouse: %{url}\n\nPediste recibir recordatorios por correo. Puedes desactivarlos en Ajustes.',
    },
  },
};
