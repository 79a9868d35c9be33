import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { INBOX_URL } from '../../scripts/testStack';

interface InboxMessage {
  id: string;
  to: { address: string }[];
  text: string;
}

export function createEmailAddress(): string {
  return `alex.${randomUUID().slice(0, 6)}@example.com`;
}

/** Waits for a sign-in mail to the address, deletes it and returns its code. */
export async function readSignInCode(email: string): Promise<string> {
  let message: InboxMessage | undefined;
  await expect(async () => {
    const messages: InboxMessage[] = await (await fetch(`${INBOX_URL}/api/email`)).json();
    message = messages.find(({ to }) => to[0].address === email);
    expect(message).toBeDefined();
  }).toPass({ timeout: 30_000 });
  await fetch(`${INBOX_URL}/api/email/${message!.id}`, { method: 'DELETE' });
  return message!.text.match(/\b\d{6}\b/)![0];
}
