// Which of two writes to one field was the last, when devices' clocks cannot be trusted.

/** The write to remember if a change wins over `previous`, else null. Its maker had `seen` a stamp. */
export function winningWrite({ deviceId, sentAt, receivedAt }, { changedAt, seen }, previous) {
  // A wrong clock still tells rightly how long ago the change was made.
  const at = receivedAt - Math.max(0, sentAt - changedAt);
  if (!previous) return { deviceId, changedAt, at };
  const hadSeenPrevious = previous.stamp <= seen;
  // One device's own order is exact, while `at` is off by however long each request took.
  const isLater =
    previous.deviceId === deviceId ? changedAt > previous.changedAt : at > previous.at;
  return hadSeenPrevious || isLater ? { deviceId, changedAt, at: Math.max(at, previous.at) } : null;
}
