// The operator's form for a new or an existing product.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readPrice, writePrice } from '../../../../core/money/price.js';
import {
  CATEGORIES,
  MAX_PRODUCT_PICTURES,
  MAX_STOCK,
  PRODUCT_TEXTS,
  readProductPictures,
} from '../../../../core/shop/fields.js';
import { readNumber } from '../../../../core/text/readNumber.js';
import { OfflineBanner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { ChipGroup } from '../../../components/Chip.js';
import { PicturesField } from '../../../components/commerce/PicturesField.js';
import { Field, FieldFrame } from '../../../components/Field.js';
import { Screen } from '../../../components/Screen.js';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { useForm } from '../../../hooks/useForm.js';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard.js';
import { shopApi } from '../../../services/api/shopApi.js';
import { showToast } from '../../../stores/toastStore.js';
import { space } from '../../../theme/index.js';

const BLANK = {
  pictures: [],
  title: '',
  description: '',
  category: CATEGORIES[0],
  priceFen: '',
  stock: '',
  active: true,
};

const asTyped = (
  { imageIds, images, priceFen, stock, title, description, category, active },
  language,
) => ({
  pictures: imageIds.map((id, position) => ({ id, url: images[position] })),
  title,
  description,
  category,
  priceFen: writePrice(priceFen, language),
  stock: String(stock),
  active,
});

export function ProductFormScreen({ navigation, route }) {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const { product } = route.params;
  const [uploading, setUploading] = useState(false);
  const form = useForm(product ? asTyped(product, language) : BLANK, {
    ...PRODUCT_TEXTS,
    pictures: readProductPictures,
    priceFen: (typed) => readPrice(typed, language),
    stock: (typed) => readNumber(typed, { language, max: MAX_STOCK }),
  });
  const release = useLeaveGuard(form.isDirty);

  const save = form.submit(async ({ pictures, stock, ...rest }) => {
    const fields = { ...rest, imageIds: pictures.map(({ id }) => id) };
    if (product) {
      const stockAdjustment = product.stockAdjustment + stock - product.stock;
      await shopApi.updateProduct(product.id, { ...fields, stockAdjustment });
    } else {
      await shopApi.createProduct({ ...fields, stock });
    }
    showToast(t('shop.admin.saved'));
    release();
    navigation.goBack();
  });

  const footer = (
    <Button
      variant="filled"
      icon="checkmark"
      label={t('common.save')}
      busy={form.busy}
      disabled={uploading}
      onPress={save}
    />
  );
  return (
    <Screen
      scroll
      width="form"
      title={t(product ? 'shop.admin.editProduct' : 'shop.admin.newProduct')}
      footer={footer}
    >
      <OfflineBanner />
      <Card form>
        <PicturesField
          label={t('shop.admin.pictures')}
          hint={t('shop.admin.picturesHint')}
          error={form.errors.pictures}
          pictures={form.values.pictures}
          max={MAX_PRODUCT_PICTURES}
          onChange={(pictures) => form.set('pictures', pictures)}
          onBusy={setUploading}
        />
        <Field label={t('shop.admin.name')} {...form.field('title')} />
        <View style={styles.pair}>
          <Field
            label={t('shop.admin.price')}
            unit={t('shop.admin.currency')}
            inputMode="decimal"
            style={styles.half}
            {...form.field('priceFen')}
          />
          <Field
            label={t('shop.admin.stock')}
            inputMode="numeric"
            style={styles.half}
            {...form.field('stock')}
          />
        </View>
        <FieldFrame label={t('shop.category')}>
          <ChipGroup
            label={t('shop.category')}
            options={CATEGORIES.map((value) => ({ value, label: t(`shop.categories.${value}`) }))}
            value={form.values.category}
            onChange={(category) => form.set('category', category)}
          />
        </FieldFrame>
        <Field multiline label={t('shop.admin.description')} {...form.field('description')} />
        <SwitchRow
          flush
          title={t('shop.admin.active')}
          subtitle={t('shop.admin.activeHint')}
          value={form.values.active}
          onChange={(active) => form.set('active', active)}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
