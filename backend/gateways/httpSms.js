// Sends text messages by posting { to, text, code, language } to the operator's SMS service.
const TIMEOUT_MS = 10_000;

export const createHttpSms = ({ smsUrl, smsToken }) => ({
  async send(message) {
    const response = await fetch(smsUrl, {
      method: 'POST',
      headers: { Authorization: `Bearer ${smsToken}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(message),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The SMS service answered ${response.status}`);
  },
});
