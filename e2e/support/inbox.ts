import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';
import {Client} from 'pg';
import {getServices} from './services';

interface Mail {
  to: {address: string}[];
  subject: string;
  text: string;
}

/** Waits until the SMTP inbox has a mail to email with subject, and returns its text. */
export async function waitForMail(email: string, subject: string): Promise<string> {
  let text = '';
  await expect(async () => {
    const mails: Mail[] = await (await fetch(`${getServices().inboxUrl}/api/email`)).json();
    text = mails.find(mail => mail.to[0].address === email && mail.subject === subject)?.text ?? '';
    expect(text).not.toBe('');
  }).toPass({timeout: 60_000});
  return text;
}

export async function waitForEmailLink(
  email: string,
  subject = 'Your Gigbag sign-in link',
): Promise<string> {
  const [url] = (await waitForMail(email, subject)).match(/http\S+/) ?? [''];
  return url;
}

/** Opens the page of a mailed link, and from there starts the app. */
export async function followEmailLink(page: Page, url: string): Promise<void> {
  await page.evaluate(() => window.gigbag.core.flushStorage());
  await page.goto(url);
  await page.getByRole('link', {name: 'Open the browser preview'}).click();
}

/** Ends the lifetime of the links that were mailed to email, in place of a 15-minute wait. */
export async function expireEmailLinks(email: string): Promise<void> {
  const client = new Client({connectionString: getServices().databaseUrl});
  await client.connect();
  try {
    await client.query('UPDATE email_links SET expires_at = now() WHERE email = $1', [email]);
  } finally {
    await client.end();
  }
}
