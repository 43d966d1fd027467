export type FaultMode = 'none' | 'timeout' | 'unauthorized' | 'paymentRequired' | 'serverError';

export interface SignInMail {
  to: string;
  subject: string;
  text: string;
  link: string;
  token: string;
  verificationCode: string;
}

/** The routes that only the dev server has. They bypass the offline switch and server faults. */
export interface DevServerClient {
  /** Returns null when no mail has been sent. */
  getLatestMail(email?: string): Promise<SignInMail | null>;
  createSignInToken(email: string): Promise<string>;
  getFault(): Promise<FaultMode>;
  /** Applies to every API route, or to those that start with `pathPrefix`. */
  setFault(mode: FaultMode, pathPrefix?: string): Promise<void>;
}

export function createDevServerClient(apiUrl: string): DevServerClient {
  async function sendRequest(method: string, path: string, body?: object): Promise<Response> {
    const response = await fetch(apiUrl + path, {
      method,
      ...(body && { headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) }),
    });
    if (!response.ok && response.status !== 404) {
      throw new Error(`${method} ${path} returned status ${response.status}`);
    }
    return response;
  }

  return {
    async getLatestMail(email) {
      const query = email ? `?email=${encodeURIComponent(email)}` : '';
      const response = await sendRequest('GET', `/dev/mail/latest${query}`);
      return response.ok ? ((await response.json()) as SignInMail) : null;
    },
    async createSignInToken(email) {
      const response = await sendRequest('POST', '/dev/sign-in-token', { email });
      return ((await response.json()) as { token: string }).token;
    },
    async getFault() {
      const response = await sendRequest('GET', '/dev/fault');
      return ((await response.json()) as { mode: FaultMode }).mode;
    },
    async setFault(mode, pathPrefix) {
      await sendRequest('PUT', '/dev/fault', { mode, pathPrefix });
    },
  };
}
