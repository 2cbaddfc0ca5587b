import * as z from '@evenhouse/core/zod';
import { contentItemSchema, contentTypeField, linkField } from './content';
import { defineEndpoint } from './endpoint';
import {
  dayField,
  instantField,
  okSchema,
  optionalTextField,
  pageOf,
  pageQuery,
  textField,
  versionField,
} from './fields';
import { imageBody } from './photos';

const draftSchema = z.object({
  type: contentTypeField,
  title: textField(1, 80),
  summary: textField(1, 200),
  body: optionalTextField(20_000),
  url: linkField.nullable().default(null),
  partner: optionalTextField(60),
  discount: optionalTextField(24),
  howToClaim: optionalTextField(300),
  code: optionalTextField(40),
  eventDate: dayField.nullable().default(null),
  place: optionalTextField(120),
  validUntil: dayField.nullable().default(null),
  /** Left out, a new item is published now and an edited one stays as it is. */
  publishedAt: instantField
    .refine((instant) => dayField.safeParse(instant.slice(0, 10)).success, 'date_out_of_range')
    .nullish(),
});
export type ContentDraft = z.output<typeof draftSchema>;

const REQUIRED_FIELDS = {
  offer: ['partner', 'discount', 'howToClaim'],
  event: ['eventDate'],
  blog: [],
  banner: [],
} as const;

function checkType(draft: ContentDraft, context: z.RefinementCtx): void {
  const required = REQUIRED_FIELDS[draft.type];
  for (const field of required) {
    if (!draft[field]) context.addIssue({ code: 'custom', path: [field], message: 'required' });
  }
  if (required.length === 0 && !draft.body && !draft.url) {
    context.addIssue({ code: 'custom', path: ['body'], message: 'body_or_link_required' });
  }
}

const forEditors = { access: 'editor', resource: 'content', response: contentItemSchema } as const;

export const listAllContent = defineEndpoint({
  ...forEditors,
  method: 'get',
  path: '/admin/content',
  summary: 'Every item, newest first: drafts, scheduled and expired ones too',
  query: pageQuery,
  response: pageOf(contentItemSchema),
});

export const createContentItem = defineEndpoint({
  ...forEditors,
  method: 'post',
  path: '/admin/content',
  summary: 'Create an item. A future `publishedAt` schedules it; null keeps it as a draft.',
  body: draftSchema.superRefine(checkType),
});

export const updateContentItem = defineEndpoint({
  ...forEditors,
  method: 'put',
  path: '/admin/content/:id',
  summary: 'Edit, publish or reschedule an item',
  body: draftSchema.extend({ version: versionField }).superRefine(checkType),
});

export const withdrawContentItem = defineEndpoint({
  ...forEditors,
  method: 'post',
  path: '/admin/content/:id/withdraw',
  summary: 'Hide an item, and keep it as a draft',
});

export const deleteContentItem = defineEndpoint({
  ...forEditors,
  method: 'delete',
  path: '/admin/content/:id',
  summary: 'Delete an item and its image for good',
  response: okSchema,
});

export const setContentImage = defineEndpoint({
  ...forEditors,
  method: 'put',
  path: '/admin/content/:id/image',
  summary: 'Set or replace an item’s image',
  rawBody: imageBody,
});

export const removeContentImage = defineEndpoint({
  ...forEditors,
  method: 'delete',
  path: '/admin/content/:id/image',
  summary: 'Remove an item’s image',
});

export const getContentImage = defineEndpoint({
  method: 'get',
  path: '/content-images/:id',
  summary: 'What an `imageUrl` points at. Only editors get that of a hidden item.',
  access: 'user',
  resource: 'content',
  response: z.unknown(),
  responseType: 'image/jpeg',
});
