// A delivery address: as a list row, and the sheet in which it is typed.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showAddress as showPhone } from '../../../core/account/address.js';
import { ADDRESS_FIELDS } from '../../../core/shop/fields.js';
import { space } from '../../theme/index.js';
import { Icon } from '../Icon.js';
import { IconButton } from '../IconButton.js';
import { ListRow } from '../ListRow.js';
import { Fill, Row } from '../Row.js';
import { Text } from '../Text.js';
import { CopyButton } from './CopyButton.js';
import { TextsSheet } from './TextsSheet.js';

/** With `onEdit` it can be changed, and may be missing; without, it can be copied onto a label. */
export function AddressRow({ address, onEdit }) {
  const { t } = useTranslation();
  if (!address) {
    const title = t('shop.address.add');
    return <ListRow icon="location-outline" title={title} label={title} onPress={onEdit} />;
  }
  const phone = showPhone(address.phone);
  const place = `${address.region} ${address.postcode}`.trim();
  return (
    <Row gap={space.md} style={styles.row}>
      <Icon name="location-outline" size={22} />
      <Fill>
        <Text variant="strong">{address.name}</Text>
        <Text variant="subtitle">{`${place}\n${address.street}`}</Text>
        <Text variant="subtitle" tone="muted">
          {phone}
        </Text>
      </Fill>
      {onEdit ? (
        <IconButton
          icon="create-outline"
          size={20}
          variant="soft"
          label={t('shop.address.change')}
          onPress={onEdit}
        />
      ) : (
        <CopyButton
          label={t('shop.address.copy')}
          text={[address.name, phone, place, address.street].join('\n')}
        />
      )}
    </Row>
  );
}

export function AddressSheet({ address, ...sheet }) {
  const { t } = useTranslation();
  const fields = {
    name: { label: t('shop.address.name'), autoComplete: 'name', autoCapitalize: 'words' },
    phone: {
      label: t('shop.address.phone'),
      hint: t('shop.address.phoneHint'),
      inputMode: 'tel',
      autoComplete: 'tel',
    },
    region: {
      label: t('shop.address.region'),
      hint: t('shop.address.regionHint'),
      autoCapitalize: 'words',
    },
    street: { label: t('shop.address.street'), autoComplete: 'street-address' },
    postcode: {
      label: t('shop.address.postcode'),
      autoComplete: 'postal-code',
      autoCapitalize: 'characters',
    },
  };
  return (
    <TextsSheet
      title={t('shop.address.title')}
      submitLabel={t('shop.address.use')}
      fields={fields}
      readers={ADDRESS_FIELDS}
      initial={address && { ...address, phone: showPhone(address.phone) }}
      {...sheet}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
