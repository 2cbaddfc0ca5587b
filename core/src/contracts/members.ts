import { defineEndpoint } from './endpoint';
import { pageOf } from './fields';
import { memberSchema } from './member';

export const listMembers = defineEndpoint({
  method: 'get',
  path: '/houses/:houseId/members',
  summary: 'Every member, former ones too, in membership order',
  access: 'member',
  resource: 'members',
  response: pageOf(memberSchema),
});
