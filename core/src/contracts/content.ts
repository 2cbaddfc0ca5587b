import * as z from '@evenhouse/core/zod';
import { defineEndpoint } from './endpoint';
import {
  dayField,
  idField,
  instantField,
  pageOf,
  pageQuery,
  textField,
  versionField,
} from './fields';

/** A `banner` is a house-made ad; the rest fill Discover. */
export const contentTypeField = z.enum(['offer', 'event', 'blog', 'banner']);
export type ContentType = z.infer<typeof contentTypeField>;

/** Checked when an editor saves it, and again when the app reads it. */
export const linkField = textField(1, 2000).regex(
  /^https?:\/\/[^\s/?#@\\]+([/?#]\S*)?$/,
  'invalid_link',
);

export const contentItemSchema = z.object({
  id: idField,
  type: contentTypeField,
  title: z.string(),
  summary: z.string(),
  /** Plain text; a blank line starts a paragraph. */
  body: z.string().nullable(),
  url: linkField.nullable(),
  imageUrl: z.string().nullable(),
  partner: z.string().nullable(),
  discount: z.string().nullable(),
  howToClaim: z.string().nullable(),
  /** A discount code to copy. */
  code: z.string().nullable(),
  eventDate: dayField.nullable(),
  place: z.string().nullable(),
  /** The last day that it shows, in UTC. An event without one shows through its `eventDate`. */
  validUntil: dayField.nullable(),
  /** In the future while it is scheduled; null for a draft and once it is withdrawn. */
  publishedAt: instantField.nullable(),
  version: versionField,
});
export type ContentItem = z.infer<typeof contentItemSchema>;

export const listContent = defineEndpoint({
  method: 'get',
  path: '/content',
  summary: 'Published items that have not expired. Without `type`, all but the banners.',
  access: 'user',
  resource: 'content',
  query: pageQuery.extend({ type: contentTypeField.optional() }),
  response: pageOf(contentItemSchema),
});

export const getContentItem = defineEndpoint({
  method: 'get',
  path: '/content/:id',
  summary: 'One published item',
  access: 'user',
  resource: 'content',
  response: contentItemSchema,
});
