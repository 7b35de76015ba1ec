// Feedback from the app, with or without an account.
import { randomUUID } from 'node:crypto';

/** The app names each message, so one that it sends again from its queue is kept once. */
export async function saveFeedback({ db, clock }, user, { id = randomUUID(), text, appVersion }) {
  await db.run(
    `INSERT INTO feedback (id, user_id, text, app_version, created_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO NOTHING`,
    [id, user?.id, text, appVersion, clock.now()],
  );
}
