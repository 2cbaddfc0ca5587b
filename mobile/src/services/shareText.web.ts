import { browserShare } from './browserShare';
import { copyText } from './clipboard';

/** Shares, or copies in a browser that cannot. */
export async function shareText(text: string): Promise<void> {
  if (!(await browserShare({ text }))) await copyText(text);
}
