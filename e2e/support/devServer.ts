import { createHash, createHmac, randomUUID } from 'node:crypto';
import { createDevApi, sendJsonRequest, type DevApi } from '../../dev/devApi';
import { TEST_CODE_KEY } from '../../dev/seedDevice';

export interface MemberOptions {
  residenceCountry?: string;
  balanceMinor?: number;
  plan?: 'free' | 'premium';
  firstName?: string;
  lastName?: string;
  language?: 'en' | 'fr';
  deviceId?: string;
  deviceName?: string;
}

export interface Member {
  userId: string;
  email: string;
  phone: string;
  password: string;
  accessToken: string;
  refreshToken: string;
  codeKey: string;
  referralCode: string;
  sessionId: string;
  enrollmentToken: string;
}

export interface DevServer extends DevApi {
  url: string;
  /** Creates an approved member, by default French, on Free and without money. */
  createMember(options?: MemberOptions): Promise<Member>;
  /** Sends an API request as `member`, confirmed with the member's code key. */
  sendAs<Reply>(
    member: Member,
    method: string,
    path: string,
    body?: object
  ): Promise<Reply>;
}

function signRequest(
  codeKey: string,
  method: string,
  path: string,
  body: string
): string {
  const nonce = randomUUID();
  const bodyHash = createHash('sha256').update(body).digest('hex');
  const signature = createHmac('sha256', Buffer.from(codeKey, 'base64'))
    .update([method, path, nonce, bodyHash].join('\n'))
    .digest('base64');
  return `code:${nonce}:${signature}`;
}

export function connectToDevServer(url: string): DevServer {
  const devApi = createDevApi(url);
  return {
    ...devApi,
    url,
    createMember: (options) =>
      devApi.post('/dev/members', {
        residenceCountry: 'FR',
        balanceMinor: 0,
        codeKey: TEST_CODE_KEY,
        ...options,
      }),
    sendAs(member, method, path, body) {
      const bodyText = body ? JSON.stringify(body) : '';
      return sendJsonRequest(method, url + path, body, {
        'Authorization': `Bearer ${member.accessToken}`,
        'X-Confirmation': signRequest(member.codeKey, method, path, bodyText),
      });
    },
  };
}
