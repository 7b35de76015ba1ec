// The crop step: a free or square frame, and quarter turns.
import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { containIn, fitWithin, WHOLE_PICTURE } from '../../../../../core/picture/crop.js';
import { squareCrop, turnCrop } from '../../../../../core/picture/editCrop.js';
import { Button } from '../../../../components/Button.js';
import { ChipGroup } from '../../../../components/Chip.js';
import { IconButton } from '../../../../components/IconButton.js';
import { Row } from '../../../../components/Row.js';
import { Screen } from '../../../../components/Screen.js';
import { useMeasuredSize } from '../../../../hooks/useMeasuredSize.js';
import { cropImage } from '../../../../services/pictures/pixels.js';
import { FORM_WIDTH, makeStyles, space } from '../../../../theme/index.js';
import { CropFrame, FRAME_MARGIN } from './CropFrame.js';
import { PictureView } from './PictureView.js';

const SHOWN_SIDE = 1600;

export function CropStep({ image, initialCrop, onDone }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [crop, setCrop] = useState(initialCrop);
  const [square, setSquare] = useState(false);
  const [room, onLayout] = useMeasuredSize();
  const { turns } = crop;
  const turned = useMemo(
    () => cropImage(image, { ...WHOLE_PICTURE, turns }, (size) => fitWithin(size, SHOWN_SIDE)),
    [image, turns],
  );
  const shape = { width: turned.width(), height: turned.height() };
  const view =
    room &&
    containIn(shape, {
      width: room.width - 2 * FRAME_MARGIN,
      height: room.height - 2 * FRAME_MARGIN,
    });

  // Going back leaves the step, not the screen.
  usePreventRemove(true, () => onDone(initialCrop));

  function chooseShape(isSquare) {
    setSquare(isSquare);
    if (isSquare) setCrop(squareCrop(crop, shape));
  }

  function reset() {
    setSquare(false);
    setCrop(WHOLE_PICTURE);
  }

  const shapes = [
    { value: false, label: t('convert.free'), icon: 'scan-outline' },
    { value: true, label: t('convert.square'), icon: 'square-outline' },
  ];
  const footer = (
    <View style={styles.controls}>
      <Row spread>
        <ChipGroup
          label={t('convert.crop')}
          options={shapes}
          value={square}
          onChange={chooseShape}
          onPage
        />
        <IconButton
          icon="mci:rotate-right"
          size={26}
          label={t('convert.turn')}
          onPress={() => setCrop(turnCrop(crop))}
          style={styles.turn}
        />
      </Row>
      <Button
        variant="filled"
        icon="checkmark"
        label={t('common.done')}
        onPress={() => onDone(crop)}
      />
    </View>
  );
  return (
    <Screen
      width="full"
      title={t('convert.crop')}
      actions={<Button compact variant="soft" label={t('common.reset')} onPress={reset} />}
      footer={footer}
    >
      <View onLayout={onLayout} style={styles.stage}>
        {view && (
          <CropFrame crop={crop} view={view} square={square} onChange={setCrop}>
            <PictureView image={turned} size={view} />
          </CropFrame>
        )}
      </View>
    </Screen>
  );
}

const useStyles = makeStyles((theme) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: theme.stage,
  },
  controls: { width: '100%', maxWidth: FORM_WIDTH, alignSelf: 'center', gap: space.sm },
  turn: { backgroundColor: theme.card },
}));
