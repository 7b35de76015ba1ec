// A part of a picture, stretched to a size. Small pictures keep their square pixels.
import { Canvas, FilterMode, Image, MipmapMode } from '@shopify/react-native-skia';

const SHARP = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };
const SMOOTH = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

export function PictureView({
  image,
  size,
  part = { x: 0, y: 0, width: image.width(), height: image.height() },
}) {
  const across = size.width / part.width;
  const down = size.height / part.height;
  return (
    <Canvas style={size}>
      <Image
        image={image}
        fit="fill"
        x={-part.x * across}
        y={-part.y * down}
        width={image.width() * across}
        height={image.height() * down}
        sampling={across > 2 ? SHARP : SMOOTH}
      />
    </Canvas>
  );
}
