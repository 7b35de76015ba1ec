// New from photo: choose a picture, crop it if wanted, and tune the pattern on a live preview.
import { useEffect, useState } from 'react';
import { usePicturePicker } from '../../../hooks/usePicturePicker.js';
import { loadPickedImage } from '../../../services/pictures/pixels.js';
import { showError } from '../../../stores/toastStore.js';
import { ChoosePicture } from './components/ChoosePicture.js';
import { Converter } from './components/Converter.js';

const loadPicture = async ({ uri }) => ({ uri, image: await loadPickedImage(uri) });

export function NewFromPhotoScreen({ route }) {
  const { picture: given, source = 'photo' } = route.params ?? {};
  // Undefined while the picture that the screen was opened with is loading.
  const [loaded, setLoaded] = useState(given ? undefined : null);
  const picker = usePicturePicker(async (picture) => setLoaded(await loadPicture(picture)));

  useEffect(() => {
    if (!given) return;
    loadPicture(given).then(setLoaded, (error) => {
      setLoaded(null);
      showError(error);
    });
  }, [given]);

  if (!loaded)
    return <ChoosePicture busy={picker.busy || loaded === undefined} onPick={picker.pickFrom} />;
  return <Converter image={loaded.image} source={loaded.uri === given?.uri ? source : 'photo'} />;
}
