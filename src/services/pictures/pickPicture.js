// Gets a picture from the camera or the gallery.
import { Camera } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import { Problem } from '../../../core/Problem.js';

const OPTIONS = { mediaTypes: ['images'], quality: 1 };

const denied = (source) => new Problem(`pictures.${source}Denied`, { needsSettings: true });

async function launch(source) {
  // The system's gallery picker needs no permission of ours on current phones.
  if (source === 'gallery') return ImagePicker.launchImageLibraryAsync(OPTIONS);
  if (!(await Camera.requestCameraPermissionsAsync()).granted) throw denied(source);
  return ImagePicker.launchCameraAsync(OPTIONS);
}

/** Resolves to what `openPicture` takes, or null if the user backed out. */
export async function pickPicture(source) {
  try {
    return (await launch(source)).assets?.[0] ?? null;
  } catch (cause) {
    if (cause instanceof Problem) throw cause;
    if (/PERMISSION/.test(cause.code)) throw denied(source);
    throw new Problem(
      source === 'camera' ? 'pictures.noCamera' : 'pictures.unreadable',
      {},
      { cause },
    );
  }
}

/** The picture chosen while Android had closed the app behind the picker, if there is one. */
export const recoverPicture = async () =>
  (await ImagePicker.getPendingResultAsync())?.assets?.[0] ?? null;
