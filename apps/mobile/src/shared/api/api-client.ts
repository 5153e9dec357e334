import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import { AppError } from '../lib/app-error';
import type { CentreQuery, Holder, Schemas } from './api-types';
import type { HolderSessions } from './holder-sessions';

export type FileServiceType = Extract<Schemas['ServiceType'], 'document' | 'ekyc'>;
export type OrderServiceType = Exclude<Schemas['ServiceType'], FileServiceType>;

export interface DownloadedFile {
  content: Uint8Array;
  requestNumber: string;
}

/** One method per route of the OpenAPI file. A `holder` argument adds that registration's token. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private readonly sessions: HolderSessions;

  constructor(http: AxiosInstance, sessions: HolderSessions) {
    this.http = http;
    this.sessions = sessions;
  }

  createCaptcha(): Promise<Schemas['Captcha']> {
    return this.get('/captcha');
  }

  async getCaptchaAudio(captchaId: string): Promise<Uint8Array> {
    const response = await this.send<ArrayBuffer>({
      url: `/captcha/${captchaId}/audio`,
      responseType: 'arraybuffer',
    });
    return new Uint8Array(response.data);
  }

  createChallenge(request: Schemas['ChallengeRequest'], holder?: Holder): Promise<Schemas['Challenge']> {
    return this.post('/otp', request, holder);
  }

  resendChallenge(
    challengeId: string,
    request: Schemas['ResendRequest'],
    holder?: Holder,
  ): Promise<Schemas['Challenge']> {
    return this.post(`/otp/${challengeId}/resend`, request, holder);
  }

  submitOrder(
    type: OrderServiceType,
    request: Schemas['ServiceRequest'],
    holder?: Holder,
  ): Promise<Schemas['ServiceReceipt']> {
    return this.post(`/service/${type}`, request, holder);
  }

  async downloadFile(
    type: FileServiceType,
    request: Schemas['ServiceRequest'],
    holder?: Holder,
  ): Promise<DownloadedFile> {
    const response = await this.postForFile(`/service/${type}`, request, holder);
    const requestNumber = response.headers['x-request-number'];
    if (!requestNumber) throw new AppError('unknown', `response for type=${type} has no X-Request-Number`);
    return { content: new Uint8Array(response.data), requestNumber };
  }

  async createShareFile(request: Schemas['ShareRequest'], holder: Holder): Promise<Uint8Array> {
    return new Uint8Array((await this.postForFile('/share', request, holder)).data);
  }

  verifyResident(request: Schemas['VerificationRequest'], holder?: Holder): Promise<Schemas['Verification']> {
    return this.post('/verify', request, holder);
  }

  retrieveIdentifier(request: Schemas['RetrievalRequest']): Promise<Schemas['RetrievalReceipt']> {
    return this.post('/retrieve', request);
  }

  getRequestStatus(requestNumber: string): Promise<Schemas['StatusReport']> {
    return this.get(`/status/${requestNumber}`);
  }

  getEventsUrl(): string {
    return this.http.getUri({ url: '/events' }).replace(/^http/, 'ws');
  }

  registerProfile(request: Schemas['RegistrationRequest']): Promise<Schemas['Registration']> {
    return this.post('/profile/register', request);
  }

  /** Rejects with `registration_revoked` when another phone has replaced this registration. */
  createSession(holder: Holder): Promise<string> {
    return this.sessions.createToken(holder);
  }

  refreshProfile(request: Schemas['RefreshRequest'], holder: Holder): Promise<Schemas['ProfileRefresh']> {
    return this.post('/profile/refresh', request, holder);
  }

  async revokeRegistration(holder: Holder): Promise<void> {
    await this.send({ method: 'delete', url: '/profile' }, holder);
  }

  getVirtualId(request: Schemas['VirtualIdRequest'], holder?: Holder): Promise<Schemas['VirtualIdResult']> {
    return this.post('/virtual-id', request, holder);
  }

  lockNumber(request: Schemas['LockRequest'], holder?: Holder): Promise<Schemas['NumberLockResult']> {
    return this.post('/lock', request, holder);
  }

  unlockNumber(request: Schemas['Credentials'], holder?: Holder): Promise<Schemas['NumberLockResult']> {
    return this.post('/unlock', request, holder);
  }

  changeBiometricLock(
    request: Schemas['BiometricLockRequest'],
    holder: Holder,
  ): Promise<Schemas['BiometricLockResult']> {
    return this.post('/biometric-lock', request, holder);
  }

  listAuthentications(
    request: Schemas['HistoryRequest'],
    holder: Holder,
  ): Promise<Schemas['AuthenticationList']> {
    return this.post('/authentication-history', request, holder);
  }

  searchCentres(query: CentreQuery): Promise<Schemas['CentreList']> {
    return this.get('/centres', query);
  }

  getTrustedKeys(): Promise<Schemas['JwkSet']> {
    return this.get('/keys');
  }

  private async get<Body>(url: string, params?: object): Promise<Body> {
    return (await this.send<Body>({ url, params })).data;
  }

  private async post<Body>(url: string, data: object, holder?: Holder): Promise<Body> {
    return (await this.send<Body>({ method: 'post', url, data }, holder)).data;
  }

  private postForFile(url: string, data: object, holder?: Holder): Promise<AxiosResponse<ArrayBuffer>> {
    return this.send({ method: 'post', url, data, responseType: 'arraybuffer' }, holder);
  }

  private send<Body>(config: AxiosRequestConfig, holder?: Holder): Promise<AxiosResponse<Body>> {
    return holder ? this.sessions.send(config, holder) : this.http.request(config);
  }
}
