export interface Inbox {
  stop(): Promise<void>;
}

/** Starts an SMTP server whose mail can be read in a browser on webPort. */
export async function startInbox(smtpPort: number, webPort: number): Promise<Inbox> {
  const {MailDev} = await import('maildev');
  const inbox = new MailDev({
    smtp: smtpPort,
    ip: '127.0.0.1',
    web: webPort,
    webIp: '127.0.0.1',
    silent: true,
  });
  await inbox.start();
  return inbox;
}
