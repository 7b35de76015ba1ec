// A drawing of the LED screen, lit with the very frame that is sent to it.
import {
  Canvas,
  Fill,
  FilterMode,
  ImageShader,
  MipmapMode,
  Shader,
  Skia,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sizeLabel } from '../../../../../core/led/families.js';
import { Text } from '../../../../components/Text.js';
import { useMeasuredSize } from '../../../../hooks/useMeasuredSize.js';
import { rgbaInfo } from '../../../../services/pictures/drawImage.js';
import { BRAND, makeStyles, radius, space, type } from '../../../../theme/index.js';

const BEZEL = space.sm;
const MARGIN = 2 * (BEZEL + space.md);
const CAPTION = type.note.lineHeight + space.xs;
const SAMPLING = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };

// Each LED is a round lamp in a faint glow. Lamps too small to see as dots are drawn as squares.
const LAMPS = `
  uniform shader frame;
  uniform float pitch;
  uniform float power;

  half4 main(float2 point) {
    float2 place = point / pitch;
    float3 light = frame.eval(floor(place) + 0.5).rgb * power;
    float reach = length(fract(place) - 0.5);
    float lamp = pitch < 3.0 ? 1.0 : 1.0 - smoothstep(0.4 - 0.5 / pitch, 0.4 + 0.5 / pitch, reach);
    return half4(mix(0.03 + light * 0.3, max(light, 0.12), lamp), 1.0);
  }`;

function imageOf({ width, height, rgb }) {
  const rgba = new Uint8Array(width * height * 4).fill(255);
  for (let from = 0, to = 0; from < rgb.length; to++) {
    rgba[to++] = rgb[from++];
    rgba[to++] = rgb[from++];
    rgba[to++] = rgb[from++];
  }
  return Skia.Image.MakeImage(rgbaInfo(width, height), Skia.Data.fromBytes(rgba), width * 4);
}

function Lamps({ frame, brightness, room }) {
  const effect = useMemo(() => Skia.RuntimeEffect.Make(LAMPS), []);
  const image = useMemo(() => imageOf(frame), [frame]);
  const widest = Math.min(
    (room.width - MARGIN) / frame.width,
    Math.max(CAPTION, room.height - MARGIN - CAPTION) / frame.height,
  );
  // Whole points keep the lamps evenly spaced.
  const pitch = widest < 3 ? widest : Math.floor(widest);
  return (
    <Canvas style={{ width: frame.width * pitch, height: frame.height * pitch }}>
      <Fill>
        <Shader source={effect} uniforms={{ pitch, power: (brightness / 100) ** 0.25 }}>
          <ImageShader image={image} sampling={SAMPLING} />
        </Shader>
      </Fill>
    </Canvas>
  );
}

export function LedPanel({ frame, brightness, style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [room, onLayout] = useMeasuredSize();
  return (
    <View style={[styles.stage, style]} onLayout={onLayout}>
      {room && (
        <View aria-hidden style={styles.bezel}>
          <Lamps frame={frame} brightness={brightness} room={room} />
        </View>
      )}
      <Text variant="note">{t('led.caption', { size: sizeLabel(frame) })}</Text>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    overflow: 'hidden',
    backgroundColor: theme.stage,
  },
  bezel: {
    padding: BEZEL,
    borderRadius: radius.field,
    backgroundColor: BRAND.ink,
    boxShadow: `0 6px 18px ${theme.shadow}`,
  },
}));
