import type { Server as HttpServer } from 'node:http';
import type { Member } from '@evenhouse/core/contracts/member';
import { createAdapter } from '@socket.io/postgres-adapter';
import { MemoryStore, type Options } from 'express-rate-limit';
import { Server } from 'socket.io';
import type { App } from '../app';
import type { StoredNotice } from '../models/notifications';
import { presentNotice } from '../services/noticeText';
import { admit, reviewAccess } from './access';
import { createAdapterPool } from './adapterPool';
import { answerEvents } from './clientEvents';
import type { Realtime } from './realtime';
import { socketError } from './refusal';
import { houseRoom, sessionRoom, userRoom, type SocketServer, type UserSocket } from './rooms';

export const ACCESS_REVIEW_MS = 30_000;
/** A larger frame closes its connection unread. */
export const MAX_FRAME_BYTES = 1_000_000;
// NOTIFY carries under 8,000 bytes; the adapter passes anything above this through a table.
const MAX_NOTIFY_BYTES = 7000;

/** Each instance words a notice only for the readers connected to it. */
function deliverNotices(io: SocketServer, notices: StoredNotice[]): void {
  for (const notice of notices) {
    const room = userRoom(notice.userId);
    if (!io.sockets.adapter.rooms.has(room)) continue;
    io.local.to(room).emit('notification:new', presentNotice(notice, notice.language));
  }
}

function announcements(io: SocketServer): Omit<Realtime, 'close'> {
  // Leaving a room takes a moment to reach other instances, so former members are also excepted.
  function house(houseId: string, members: Member[]): ReturnType<SocketServer['to']> {
    const former = members.filter(({ status }) => status !== 'active');
    return io.to(houseRoom(houseId)).except(former.map(({ userId }) => userRoom(userId)));
  }

  // The length checks matter: Socket.IO takes an empty list of rooms to mean everyone.
  return {
    houseChanged(houseId, members, resources) {
      house(houseId, members).emit('house:changed', { houseId, resources });
    },
    messageChanged(message, members) {
      house(message.houseId, members).emit(
        message.deleted ? 'message:deleted' : 'message:new',
        message,
      );
    },
    userChanged(userIds, resources) {
      if (userIds.length > 0) io.to(userIds.map(userRoom)).emit('user:changed', { resources });
    },
    notify(notices) {
      if (notices.length === 0) return;
      io.serverSideEmit('notices', notices);
      deliverNotices(io, notices);
    },
    importProgress(userId, progress) {
      io.to(userRoom(userId)).emit('import:progress', progress);
    },
    memberJoined(houseId, userId) {
      io.in(userRoom(userId)).socketsJoin(houseRoom(houseId));
    },
    memberGone(houseId, userId) {
      io.in(userRoom(userId)).socketsLeave(houseRoom(houseId));
    },
    sessionsEnded(sessionIds) {
      if (sessionIds.length > 0) io.in(sessionIds.map(sessionRoom)).disconnectSockets(true);
    },
  };
}

export function createRealtime(httpServer: HttpServer, base: Omit<App, 'realtime'>): Realtime {
  const warn = (error: Error): void =>
    base.log.warn({ reason: error.message }, 'realtime step failed');
  const pool = createAdapterPool(base.settings.DATABASE_URL, base.log);
  const io: SocketServer = new Server(httpServer, {
    // Without long polling, several instances need no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
    adapter: createAdapter(pool, { payloadThreshold: MAX_NOTIFY_BYTES, errorHandler: warn }),
  });
  const eventCounts = new MemoryStore();
  eventCounts.init({ windowMs: 60_000 } as Options);

  const review = (sockets: UserSocket[]): void => void reviewAccess(app, sockets).catch(warn);
  const reviews = setInterval(() => review([...io.sockets.sockets.values()]), ACCESS_REVIEW_MS);

  async function close(): Promise<void> {
    clearInterval(reviews);
    eventCounts.shutdown();
    await io.close();
    await pool.end();
  }
  const app: App = { ...base, realtime: { ...announcements(io), close } };

  io.use((socket, next) => {
    admit(app, socket).then(
      () => next(),
      (error: unknown) => {
        const data = socketError(socket, error, app.log);
        next(Object.assign(new Error(data.message), { data }));
      },
    );
  });
  io.on('connection', (socket) => {
    answerEvents(app, socket, eventCounts);
    review([socket]);
  });
  io.on('notices', (notices) => deliverNotices(io, notices));

  return app.realtime;
}
