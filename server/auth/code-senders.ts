export type CodeSender = (phone: string, code: string) => Promise<void>;

const WEBHOOK_TIMEOUT_MS = 10_000;

/** Standard output is for the operator's eyes; the log goes to standard error and never holds a code. */
export const sendToConsole: CodeSender = async (phone, code) => {
  console.log(`Sign-in code for ${phone}: ${code}`);
};

export function sendToWebhook(url: string): CodeSender {
  return async (phone, code) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ phone, code }),
      redirect: 'error',
      signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
    }).catch((error: Error) => {
      const cause = (error.cause ?? error) as NodeJS.ErrnoException;
      throw new Error(`The code webhook did not answer: ${cause.message || cause.code}`);
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The code webhook answered ${response.status}`);
  };
}
