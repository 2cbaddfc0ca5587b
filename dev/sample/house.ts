import { getHouse, updateHouse } from '@evenhouse/core/contracts/houses';
import type { Sample } from './sample';

const RULES = [
  'Quiet after 22:00 on weeknights.',
  'Wash up the same day.',
  'The top fridge shelf is for everyone; ask about the rest.',
  'Tell the chat before a guest stays over.',
];

export async function addHouse({ people: { maya } }: Sample): Promise<void> {
  const house = await maya.call(getHouse);
  const notes = { wifiNote: 'Linden14 · green-kettle-42', rules: RULES.join('\n') };
  await maya.call(updateHouse, { body: { ...house, ...notes } });
}
