// Plays the buyer in the pretend Alipay.

/** `answer` is "Pay", "Cancel" or "Fail". */
export async function answerAlipay(page, answer) {
  const cashier = page.getByRole('alertdialog', { name: 'Pretend Alipay' });
  await cashier.getByRole('button', { name: answer, exact: true }).tap();
  await cashier.waitFor({ state: 'hidden' });
}
