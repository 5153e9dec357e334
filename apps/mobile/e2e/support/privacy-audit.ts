import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { OTP_PATTERN, type DevServer } from './dev-server';

const SECRET_FIELDS = [
  'residentIdentifier',
  'virtualId',
  'otp',
  'deviceSecret',
  'name',
  'contact',
  'addressLines',
];

/** Adds each token, code and personal value that `page` sends to `secrets`. */
export function recordSentSecrets(page: Page, secrets: Set<string>) {
  page.on('request', (request) => {
    const body = request.postDataJSON() ?? {};
    const token = request.headers().authorization?.replace('Bearer ', '');
    for (const value of [token, ...SECRET_FIELDS.flatMap((field) => body[field])])
      if (value) secrets.add(value);
  });
}

/** Returns every resident's identifiers, name and contacts, and every OTP that the simulator has sent. */
export async function listSimulatorSecrets(server: DevServer) {
  const residentValues = (await server.listResidents()).flatMap(
    ({ identityNumber, enrolmentId, name, mobile, email }) => [
      identityNumber,
      enrolmentId,
      name,
      mobile,
      email,
    ],
  );
  return [...residentValues, ...(server.standardOutput.match(new RegExp(OTP_PATTERN, 'g')) ?? [])].filter(
    Boolean,
  );
}

/** Six digits also occur by chance within a longer number, such as a duration. */
function containsSecret(content: string, secret: string) {
  return /^\d{6}$/.test(secret)
    ? new RegExp(`(?<![\\d.])${secret}(?!\\d)`).test(content)
    : content.includes(secret);
}

/** Searches the structured log and the database files. The simulator's subdirectory is the authority's state. */
export function findLeakedSecrets(server: DevServer, secrets: Iterable<string>) {
  const databaseFiles = readdirSync(server.dataDirectory).filter((fileName) => /\.db(-wal)?$/.test(fileName));
  if (databaseFiles.length === 0)
    throw new Error(`no database file in dataDirectory=${server.dataDirectory}`);
  const sources = [
    { name: 'log', content: server.log },
    ...databaseFiles.map((name) => ({
      name,
      content: readFileSync(path.join(server.dataDirectory, name), 'latin1'),
    })),
  ];
  return sources.flatMap(({ name, content }) =>
    [...secrets].filter((secret) => containsSecret(content, secret)).map((secret) => `${secret} in ${name}`),
  );
}
