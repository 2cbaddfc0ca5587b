import type { Resource } from '@evenhouse/core/contracts/endpoint';
import type { House } from '@evenhouse/core/contracts/house';
import type { Member } from '@evenhouse/core/contracts/member';
import { todayIn } from '@evenhouse/core/dates/today';
import type { App } from '../app';
import { AppError } from '../appError';
import type { Db } from '../config/database';
import { lockHouse } from '../models/houseLock';
import { storeNotices, type Notice } from './notices';

export interface HouseCaller {
  houseId: string;
  userId: string;
}

export interface HouseTx {
  app: App;
  db: Db;
  house: House;
  /** Everyone, former members too, in membership order, as they were when the lock was taken. */
  members: Member[];
  activeMembers: Member[];
  actor: Member;
  now: Date;
  /** In the house's time zone. */
  readonly today: string;
  changed(...resources: Resource[]): void;
  notify(notice: Notice): void;
  afterCommit(effect: () => void): void;
}

type Change<Result> = (tx: HouseTx) => Promise<Result>;
export type EnterHouse = <Result>(caller: HouseCaller, change: Change<Result>) => Promise<Result>;

async function changeUnderLock<Result>(
  app: App,
  db: Db,
  effects: (() => void)[],
  { houseId, userId }: HouseCaller,
  change: Change<Result>,
): Promise<Result> {
  const locked = await lockHouse(db, houseId);
  const actor = locked?.members.find((member) => member.userId === userId);
  if (!locked || actor?.status !== 'active') throw new AppError(404, 'house_not_found');
  const { members, ...house } = locked;
  const resources = new Set<Resource>();
  const notices: Notice[] = [];
  const now = app.clock.now();
  const tx: HouseTx = {
    app,
    db,
    house,
    members,
    activeMembers: members.filter((member) => member.status === 'active'),
    actor,
    now,
    get today() {
      return todayIn(house.timeZone, now);
    },
    changed: (...names) => names.forEach((name) => resources.add(name)),
    notify: (notice) => void notices.push(notice),
    afterCommit: (effect) => void effects.push(effect),
  };
  const result = await change(tx);
  if (notices.length > 0) await storeNotices(tx, notices);
  if (resources.size > 0)
    effects.push(() => app.realtime.houseChanged(house.id, members, [...resources]));
  return result;
}

/** One transaction for work that spans houses. Enter them in id order, so that locks never cross. */
export async function writeHouses<Result>(
  app: App,
  work: (db: Db, enter: EnterHouse) => Promise<Result>,
): Promise<Result> {
  const effects: (() => void)[] = [];
  const result = await app.db.transaction((db) =>
    work(db, (caller, change) => changeUnderLock(app, db, effects, caller, change)),
  );
  for (const effect of effects) effect();
  return result;
}

/** Runs a change under the house's lock, stores its notices with it, then tells the house's room. */
export function writeHouse<Result>(
  app: App,
  caller: HouseCaller,
  change: Change<Result>,
): Promise<Result> {
  return writeHouses(app, (_db, enter) => enter(caller, change));
}

/** A route's access is checked before the lock; this holds under it. */
export function requireAdmin(tx: HouseTx): void {
  if (tx.actor.role !== 'admin') throw new AppError(403, 'admin_only');
}

export function requireActiveMembers(tx: HouseTx, userIds: string[], field: string): void {
  if (!userIds.every((userId) => tx.activeMembers.some((member) => member.userId === userId))) {
    throw new AppError(400, 'not_a_member').onField(field);
  }
}
