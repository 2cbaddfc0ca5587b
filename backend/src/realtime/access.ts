import type { App } from '../app';
import { AppError } from '../appError';
import { selectSessionHouses } from '../models/liveSessions';
import { readToken } from '../services/sessions';
import { sessionRoom, setHouseRooms, userRoom, type UserSocket } from './rooms';

/** Joins the rooms during the handshake, so that a socket misses nothing once it is connected. */
export async function admit(app: App, socket: UserSocket): Promise<void> {
  const token: unknown = socket.handshake.auth.token;
  socket.data = readToken(app, typeof token === 'string' ? token : '');
  const { userId, sessionId } = socket.data;
  const houseIds = (await selectSessionHouses(app.db, [sessionId], app.clock.now())).get(sessionId);
  if (!houseIds) throw new AppError(401, 'unauthenticated');
  await socket.join([userRoom(userId), sessionRoom(sessionId)]);
  setHouseRooms(socket, houseIds);
}

const roomList = (socket: UserSocket): string => [...socket.rooms].join();

/**
 * Holds sockets to what the database says. This ends expired sessions, and covers a sign-out or
 * removal whose announcement came during a handshake or was lost between instances.
 */
export async function reviewAccess(app: App, sockets: UserSocket[]): Promise<void> {
  if (sockets.length === 0) return;
  const roomsBefore = sockets.map(roomList);
  const sessionIds = sockets.map((socket) => socket.data.sessionId);
  const houses = await selectSessionHouses(app.db, sessionIds, app.clock.now());
  sockets.forEach((socket, index) => {
    const houseIds = houses.get(socket.data.sessionId);
    if (!houseIds) socket.disconnect(true);
    // Rooms that changed during the query may be newer than its answer.
    else if (roomList(socket) === roomsBefore[index]) setHouseRooms(socket, houseIds);
  });
}
