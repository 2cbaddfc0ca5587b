import * as z from 'zod';

/** One OpenID Connect provider that people may sign in with. */
export const identityProviderSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9-]{1,30}$/),
  name: z.string().min(1).max(40),
  issuer: z.url({ protocol: /^https?$/ }),
  clientId: z.string().min(1),
  clientSecret: z.string().min(1).optional(),
  // Apple has no fixed secret: each token request carries a short-lived one signed with this key.
  signingKey: z
    .strictObject({ teamId: z.string(), keyId: z.string(), privateKey: z.string() })
    .optional(),
  scope: z.string().optional(),
  responseMode: z.enum(['query', 'form_post']).optional(),
  /** Apps that may receive a code, besides the phone app and the web app at PUBLIC_URL. */
  returnUrls: z.array(z.url()).optional(),
});

export type IdentityProvider = z.infer<typeof identityProviderSchema>;
