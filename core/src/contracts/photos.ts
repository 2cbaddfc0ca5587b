import * as z from '@evenhouse/core/zod';
import { defineEndpoint } from './endpoint';
import { userSchema } from './user';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

/** The longer side of a stored photo, in pixels. */
export const MAX_PHOTO_SIDE = 1600;

/** An upload is the image's own bytes. */
export const imageBody = {
  contentTypes: ['image/jpeg', 'image/png', 'image/webp'],
  maxBytes: MAX_PHOTO_BYTES,
} as const;

export const uploadPhoto = defineEndpoint({
  method: 'post',
  path: '/houses/:houseId/photos',
  summary: 'Store a photo for an expense, bill or message. Needs premium.',
  access: 'member',
  resource: 'photos',
  rawBody: imageBody,
  response: z.object({ photoUrl: z.string() }),
});

export const getPhoto = defineEndpoint({
  method: 'get',
  path: '/photos/:id',
  summary: 'Download a photo of one of your houses, or a housemate’s avatar',
  access: 'user',
  resource: 'photos',
  query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
  response: z.unknown(),
  responseType: 'image/jpeg',
});
export type PhotoSize = z.infer<typeof getPhoto.query>['size'];

export const setAvatar = defineEndpoint({
  method: 'put',
  path: '/me/avatar',
  summary: 'Replace your avatar',
  access: 'user',
  resource: 'me',
  rawBody: imageBody,
  response: userSchema,
});

export const removeAvatar = defineEndpoint({
  method: 'delete',
  path: '/me/avatar',
  summary: 'Remove your avatar',
  access: 'user',
  resource: 'me',
  response: userSchema,
});
