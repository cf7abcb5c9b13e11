import { createTransport } from 'nodemailer';

export const CODE_LIFETIME_MINUTES = 10;

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
}

/** Each wait is short, so that the app hears of a dead mail server before its own timeout. */
const TIMEOUTS = { connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 8000 };

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, ...TIMEOUTS });
  return {
    async sendCode(email, code) {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: `${code} is your Multistop sign-in code`,
        text: [
          `Your sign-in code is ${code}.`,
          `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this message.',
        ].join('\n\n'),
      });
    },
  };
}

/** For local mode only. */
export const terminalMailer: Mailer = {
  sendCode: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
};
