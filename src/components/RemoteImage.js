// A picture from our server, cached on the device.
import { Image } from 'expo-image';
import { useMemo } from 'react';

import { authorization } from '../services/api/client.js';
import { device } from '../services/device.js';
import { useToken } from '../stores/sessionStore.js';

/** `small` asks for the size meant for lists, and `isPrivate` sends the session's token. */
export function RemoteImage({ url, small, isPrivate, label, ...image }) {
  const token = useToken();
  const source = useMemo(
    () => ({
      uri: `${device.apiUrl}${url}${small ? '?size=small' : ''}`,
      headers: isPrivate ? authorization(token) : undefined,
    }),
    [url, small, isPrivate, token],
  );
  return (
    <Image
      source={source}
      recyclingKey={url}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      transition={150}
      {...image}
    />
  );
}
