import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fakeHouse } from './fakeApi/house';
import { fakeMessages } from './fakeApi/messages';
import { emitToApp } from './fakeApi/socket';
import { openApp, tap, type } from './support/openApp';

async function openChat() {
  const flat = fakeHouse();
  const chat = fakeMessages(flat);
  await openApp('chat', flat);
  await screen.findByText('Say hello');
  return chat;
}

it('marks a refused message as failed, and sends it on a retry', async () => {
  const { messages, send } = await openChat();
  send.mockImplementationOnce(({ clientId }) => ({
    ok: false,
    clientId,
    error: { status: 403, code: 'forbidden', message: 'Not now.' },
  }));

  await type('Message', 'Dinner at 8?');
  await tap('Send');
  expect(await screen.findByText('Not sent: Not now.')).toBeOnTheScreen();

  await tap('Try again');
  await waitFor(() => expect(messages).toMatchObject([{ text: 'Dinner at 8?' }]));
  expect(screen.getAllByText('Dinner at 8?')).toHaveLength(1);
});

it('fetches a message whose event was lost, and opens its link', async () => {
  const { addMessage } = await openChat();
  await act(async () => emitToApp('message:new', addMessage({ text: 'First' })));
  addMessage({ text: 'See example.com/menu' });
  await act(async () => emitToApp('message:new', addMessage({ text: 'Third' })));

  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await tap('example.com/menu', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/menu');
});
