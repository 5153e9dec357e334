import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { expect } from '@playwright/test';
import type { Schemas } from '../../src/shared/api/api-types';
import { SERVER_BINARY_PATH } from './paths';
import type { Resident } from './residents';

export const CAPTCHA_ANSWER = '246810';
export const OTP_PATTERN = /^\d{6}(?= is your Mohar code)/;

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
  /** The server's structured log, from standard error. The simulator prints to standard output. */
  log = '';
  readonly dataDirectory: string;
  private simulatorUrl = '';
  private readonly process: ChildProcess;

  constructor(dataDirectory: string, requestStepInterval: string) {
    this.dataDirectory = dataDirectory;
    this.process = spawn(SERVER_BINARY_PATH, {
      env: {
        PORT: '0',
        SIMULATOR_PORT: '0',
        DATA_DIRECTORY: dataDirectory,
        REQUEST_STEP_INTERVAL: requestStepInterval,
        LOG_LEVEL: 'debug',
      },
    });
  }

  /** Resolves when the process has printed both of its addresses. */
  waitUntilListening() {
    let standardOutput = '';
    return new Promise<void>((resolve, reject) => {
      const readAddresses = () => {
        const apiPort = /msg=listening .*address=\S*:(\d+)/.exec(this.log)?.[1];
        const simulatorUrl = /Inbox +(http:\S+)\s/.exec(standardOutput)?.[1];
        if (!apiPort || !simulatorUrl) return;
        this.apiUrl = `http://127.0.0.1:${apiPort}`;
        this.simulatorUrl = simulatorUrl;
        resolve();
      };
      this.process.stdout?.on('data', (chunk) => (standardOutput += chunk)).on('data', readAddresses);
      this.process.stderr?.on('data', (chunk) => (this.log += chunk)).on('data', readAddresses);
      this.process.on('error', reject);
      this.process.on('close', (code) => reject(new Error(`server exited with code=${code}: ${this.log}`)));
    });
  }

  async stop() {
    if (this.process.kill('SIGKILL')) await once(this.process, 'close');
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

  /** Calls `path` as a guest would, after a captcha and an SMS code for `purpose`. */
  async submitWithOtp<Body>(purpose: Schemas['Purpose'], path: string, residentIdentifier: string) {
    const { captchaId } = await fetchJson<Schemas['Captcha']>(`${this.apiUrl}/captcha`);
    const { challengeId } = await fetchJson<Schemas['Challenge']>(`${this.apiUrl}/otp`, {
      purpose,
      residentIdentifier,
      captcha: { id: captchaId, answer: CAPTCHA_ANSWER },
    });
    const otp = await this.getLatestOtp((await this.getResident(residentIdentifier)).mobile);
    return fetchJson<Body>(this.apiUrl + path, { residentIdentifier, challengeId, otp });
  }

  registerResident(identityNumber: string) {
    return this.submitWithOtp<Schemas['Registration']>('register', '/profile/register', identityNumber);
  }
}
