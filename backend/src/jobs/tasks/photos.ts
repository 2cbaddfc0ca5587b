import { clearUnusedPhotos } from '../../services/photos';
import type { Task } from '../task';

export const photosTasks: Task[] = [
  { name: 'clear_unused_photos', cron: '41 3 * * *', run: clearUnusedPhotos },
];
