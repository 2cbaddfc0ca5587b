import { lazyComponent } from './lazyComponent';
import { NotLoaded } from './Loaded';
import { Skeleton } from './Skeleton';

export const QrCode = lazyComponent(
  async () => (await import('./QrDrawing')).QrDrawing,
  (status) => <NotLoaded query={status} skeleton={<Skeleton height={186} />} />,
);
