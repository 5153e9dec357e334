import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import type { Schemas } from '../../src/shared/api/api-types';
import { SERVER_BINARY_PATH } from './paths';
import type { Resident } from './residents';

export const CAPTCHA_ANSWER = '246810';
export const OTP_PATTERN = /\d{6}(?= is your Mohar code)/;

async function fetchJson<Body>(url: string, requestBody?: object): Promise<Body> {
  const response = await fetch(url, {
    method: requestBody ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(requestBody),
  });
  if (!response.ok) throw new Error(`url=${url} answered ${response.status}: ${await response.text()}`);
  return response.json();
}

/** One process of `apps/server/dev`, on free ports, with a client for its API and its simulator. */
export class DevServer {
  apiUrl = '';
  /** The server's structured log, from standard error. */
  log = '';
  readonly dataDirectory = mkdtempSync(path.join(tmpdir(), 'mohar-e2e-'));
  /** The banner and every SMS and mail, as the simulator prints them. */
  standardOutput = '';
  private simulatorUrl = '';
  private readonly process: ChildProcess;

  /** `requestStepInterval` is a Go duration. By default, a request keeps its first status. */
  constructor(requestStepInterval = '1h') {
    this.process = spawn(SERVER_BINARY_PATH, [], {
      env: {
        PORT: '0',
        SIMULATOR_PORT: '0',
        DATA_DIRECTORY: this.dataDirectory,
        REQUEST_STEP_INTERVAL: requestStepInterval,
        LOG_LEVEL: 'debug',
      },
    });
  }

  /** Resolves when the process has printed both of its addresses. */
  waitUntilListening() {
    return new Promise<void>((resolve, reject) => {
      const readAddresses = () => {
        const apiPort = /msg=listening .*address=\S*:(\d+)/.exec(this.log)?.[1];
        const simulatorUrl = /Inbox +(http:\S+)\s/.exec(this.standardOutput)?.[1];
        if (!apiPort || !simulatorUrl) return;
        this.apiUrl = `http://127.0.0.1:${apiPort}`;
        this.simulatorUrl = simulatorUrl;
        resolve();
      };
      this.process.stdout?.on('data', (chunk) => (this.standardOutput += chunk)).on('data', readAddresses);
      this.process.stderr?.on('data', (chunk) => (this.log += chunk)).on('data', readAddresses);
      this.process.on('error', reject);
      this.process.on('close', (code) => reject(new Error(`server exited with code=${code}: ${this.log}`)));
    });
  }

  async stop() {
    if (this.process.kill('SIGKILL')) await once(this.process, 'close');
    rmSync(this.dataDirectory, { recursive: true });
  }

  /** Returns the DER certificate that an operator hands to verifiers of eKYC files. */
  readEkycCertificate() {
    const { ekycKey } = JSON.parse(readFileSync(path.join(this.dataDirectory, 'keys/keyring.json'), 'utf8'));
    return Buffer.from(ekycKey.x5c[0], 'base64');
  }

  listResidents() {
    return fetchJson<Resident[]>(`${this.simulatorUrl}/residents`);
  }

  async getResident(identityNumber: string) {
    const resident = (await this.listResidents()).find((record) => record.identityNumber === identityNumber);
    if (!resident) throw new Error(`no resident has identityNumber=${identityNumber}`);
    return resident;
  }

  /** Returns the texts sent to `contact`, newest first. */
  async listMessages(contact: string) {
    const url = `${this.simulatorUrl}/messages?to=${encodeURIComponent(contact)}`;
    return (await fetchJson<{ text: string }[]>(url)).map(({ text }) => text);
  }

  async getLatestOtp(contact: string) {
    const findOtp = async () => OTP_PATTERN.exec((await this.listMessages(contact))[0] ?? '')?.[0] ?? '';
    await expect.poll(findOtp, `an OTP sent to contact=${contact}`).not.toBe('');
    return findOtp();
  }

  /** Calls `apiPath` as a guest would, after a captcha and an SMS code for `purpose`. */
  async submitWithOtp<Body>(purpose: Schemas['Purpose'], apiPath: string, residentIdentifier: string) {
    const { captchaId } = await fetchJson<Schemas['Captcha']>(`${this.apiUrl}/captcha`);
    const { challengeId } = await fetchJson<Schemas['Challenge']>(`${this.apiUrl}/otp`, {
      purpose,
      residentIdentifier,
      captcha: { id: captchaId, answer: CAPTCHA_ANSWER },
    });
    const otp = await this.getLatestOtp((await this.getResident(residentIdentifier)).mobile);
    return fetchJson<Body>(this.apiUrl + apiPath, { residentIdentifier, challengeId, otp });
  }

  registerResident(identityNumber: string) {
    return this.submitWithOtp<Schemas['Registration']>('register', '/profile/register', identityNumber);
  }
}
