// A form's uploaded pictures, `{ id, url }`: add one, remove one or move one to the front.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePicturePicker } from '../../hooks/usePicturePicker.js';
import { useSheet } from '../../hooks/useSheet.js';
import { uploadPicture } from '../../services/pictures/uploadPicture.js';
import { makeStyles, radius, useTheme } from '../../theme/index.js';
import { FieldFrame } from '../Field.js';
import { Icon } from '../Icon.js';
import { ActionSheet } from '../overlays/ActionSheet.js';
import { RemoteImage } from '../RemoteImage.js';
import { Row } from '../Row.js';
import { Touchable } from '../Touchable.js';

/** `onBusy(true)` lasts for an upload, during which the form should not be sent. */
export function PicturesField({ pictures, max, onChange, onBusy, ...frame }) {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useTranslation();
  const picker = usePicturePicker(async (picked) =>
    onChange([...pictures, await uploadPicture(picked)]),
  );
  const menu = useSheet();
  const [chosen, setChosen] = useState(0);
  useEffect(() => {
    onBusy(picker.busy);
  }, [onBusy, picker.busy]);

  const nameOf = (position) => t('shop.picture', { number: position + 1, total: pictures.length });
  const others = pictures.filter((_, position) => position !== chosen);
  const actions = [
    chosen > 0 && {
      label: t('shop.makeCover'),
      icon: 'star-outline',
      onPress: () => onChange([pictures[chosen], ...others]),
    },
    {
      label: t('common.remove'),
      icon: 'trash-outline',
      destructive: true,
      onPress: () => onChange(others),
    },
  ];

  function openMenu(position) {
    setChosen(position);
    menu.open();
  }

  return (
    <FieldFrame {...frame}>
      <Row wrap>
        {pictures.map(({ id, url }, position) => (
          <Touchable
            key={id}
            label={nameOf(position)}
            disabled={picker.busy}
            onPress={() => openMenu(position)}
          >
            <RemoteImage small isPrivate url={url} style={styles.tile} />
          </Touchable>
        ))}
        {pictures.length < max && (
          <Touchable
            label={t('shop.addPicture')}
            disabled={picker.busy}
            onPress={picker.open}
            style={[styles.tile, styles.add]}
          >
            {picker.busy ? <ActivityIndicator color={theme.text} /> : <Icon name="add" size={26} />}
          </Touchable>
        )}
      </Row>
      {picker.sheet}
      <ActionSheet title={nameOf(chosen)} actions={actions} {...menu.props} />
    </FieldFrame>
  );
}

const useStyles = makeStyles((theme) => ({
  tile: { width: 76, height: 76, borderRadius: radius.field, backgroundColor: theme.chip },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: theme.track,
  },
}));
