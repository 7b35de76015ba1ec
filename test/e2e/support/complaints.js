// Collects a page's uncaught errors and console warnings.

// Chromium itself reports failed requests, which offline and refusal flows cause on purpose, and its software GPU.
const FROM_THE_BROWSER =
  /Failed to load resource|GL Driver Message|software WebGL|navigator\.vibrate|willReadFrequently/;

export function collectComplaints(page) {
  const complaints = [];
  page.on('pageerror', (error) => complaints.push(error.stack ?? String(error)));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type()) && !FROM_THE_BROWSER.test(message.text()))
      complaints.push(message.text());
  });
  return complaints;
}
