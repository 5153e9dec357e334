import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import { getErrorCode } from '../lib/app-error';
import type { Holder, Schemas } from './api-types';

/** Sends requests with a holder's identity token. Tokens stay in memory only. */
export class HolderSessions {
  private readonly http: AxiosInstance;
  private readonly onRevoked: (registrationId: string) => Promise<void>;
  private readonly tokens = new Map<string, string>();

  constructor(http: AxiosInstance, onRevoked: (registrationId: string) => Promise<void>) {
    this.http = http;
    this.onRevoked = onRevoked;
  }

  async send<Body>(config: AxiosRequestConfig, holder: Holder): Promise<AxiosResponse<Body>> {
    const sendWithToken = (token: string): Promise<AxiosResponse<Body>> =>
      this.reportRevocation(
        holder,
        this.http.request({ ...config, headers: { Authorization: `Bearer ${token}` } }),
      );

    const cachedToken = this.tokens.get(holder.registrationId);
    if (cachedToken) {
      try {
        return await sendWithToken(cachedToken);
      } catch (error) {
        if (getErrorCode(error) !== 'invalid_token') throw error;
      }
    }
    return sendWithToken(await this.createToken(holder));
  }

  async createToken(holder: Holder): Promise<string> {
    const { registrationId, deviceSecret } = holder;
    const session = this.http.post<Schemas['Session']>('/session', { registrationId, deviceSecret });
    const { identityToken } = (await this.reportRevocation(holder, session)).data;
    this.tokens.set(registrationId, identityToken);
    return identityToken;
  }

  private async reportRevocation<Result>(holder: Holder, request: Promise<Result>): Promise<Result> {
    try {
      return await request;
    } catch (error) {
      if (getErrorCode(error) === 'registration_revoked') await this.onRevoked(holder.registrationId);
      throw error;
    }
  }
}
