// Who is signed in.
import { LOCAL_OWNER, switchOwner } from './ownerStore.js';

export const restoreSession = () => switchOwner(LOCAL_OWNER);
