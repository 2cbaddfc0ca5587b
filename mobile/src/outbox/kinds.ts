import type { Resource } from '@evenhouse/core/contracts/endpoint';
import { createExpense, updateExpense, type NewExpense } from '@evenhouse/core/contracts/expenses';
import type { SendMessage } from '@evenhouse/core/contracts/messages';
import { tickTodo, type NewTodo, type TodoTick } from '@evenhouse/core/contracts/todos';
import { changedFields } from '@evenhouse/core/expenses/changes';
import { callApi } from '../api/client';
import { sendOverSocket } from '../api/socket';
import { sendQueuedTodo } from '../api/todosApi';

/** Each has a `clientId`, by which the server ignores a repeat. */
export interface OutboxPayloads {
  expense: NewExpense;
  todo: NewTodo;
  /** `text` names the to-do if the tick is refused after it has gone. */
  todoTick: TodoTick & { todoId: string; text: string };
  message: Omit<SendMessage, 'houseId'>;
}

export type OutboxKind = keyof OutboxPayloads;

interface Sender<Payload> {
  /** The lists that show the item once the server has it. */
  resources: Resource[];
  send: (item: { houseId: string; payload: Payload; edited: boolean }) => Promise<unknown>;
}

export const SENDERS: { [Kind in OutboxKind]: Sender<OutboxPayloads[Kind]> } = {
  expense: {
    resources: ['expenses', 'balances'],
    send: async ({ houseId, payload, edited }) => {
      const saved = await callApi(createExpense, { params: { houseId }, body: payload });
      // An earlier try may have arrived after all; what was changed since then follows as an edit.
      if (!edited || changedFields(saved, payload).length === 0) return;
      await callApi(updateExpense, {
        params: { houseId, id: saved.id },
        body: { ...payload, version: saved.version },
      });
    },
  },
  todo: { resources: ['todos'], send: sendQueuedTodo },
  todoTick: {
    resources: ['todos'],
    send: ({ houseId, payload: { todoId, clientId, status } }) =>
      callApi(tickTodo, { params: { houseId, id: todoId }, body: { clientId, status } }),
  },
  message: {
    resources: ['messages'],
    send: ({ houseId, payload }) => sendOverSocket({ ...payload, houseId }),
  },
};
