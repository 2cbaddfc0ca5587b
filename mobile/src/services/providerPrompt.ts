import type { BodyInput } from '@evenhouse/core/contracts/endpoint';
import {
  authorizeSocial,
  SOCIAL_RETURN_PATH,
  type finishSocial,
} from '@evenhouse/core/contracts/socialSignIn';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { publicUrl } from '../api/publicUrl';

export { maybeCompleteAuthSession } from 'expo-web-browser';

export type PromptResult = BodyInput<typeof finishSocial> | 'cancelled' | 'failed';

/** Opens a provider's sign-in page, by way of our server, and answers with what it granted. */
export async function promptProvider(providerId: string): Promise<PromptResult> {
  const request = new AuthRequest({
    clientId: providerId,
    redirectUri: makeRedirectUri({ path: SOCIAL_RETURN_PATH }),
    usePKCE: true,
  });
  const result = await request.promptAsync({
    authorizationEndpoint: `${publicUrl()}/api${authorizeSocial.path}`,
  });
  if (result.type === 'error' && result.params.error !== 'access_denied') return 'failed';
  if (result.type !== 'success') return 'cancelled';
  const { attempt: attemptId = '', code = '' } = result.params;
  return { attemptId, code, codeVerifier: request.codeVerifier ?? '' };
}
