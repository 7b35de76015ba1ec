// One line of a cart or an order, with whatever has changed since it was chosen.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { Price } from '../../../components/commerce/Price.js';
import { Fill, Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { space } from '../../../theme/index.js';
import { ProductPicture } from './ProductPicture.js';

/** Takes a review from `reviewCart`, or just a `line`. `controls` take the place of the quantity. */
export function LineRow({ line, offer = line, changes = [], onOpen, controls }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, image, priceFen, quantity } = offer ?? line;
  const notes = {
    withdrawn: t('shop.withdrawn'),
    soldOut: t('shop.soldOut'),
    fewer: t('shop.fewLeft', { stock: quantity }),
    price: t('shop.priceWas', { price: format.money(line.priceFen) }),
  };
  const picture = <ProductPicture url={image} size={controls ? 76 : 56} faded={!offer} />;
  return (
    <View style={styles.line}>
      {onOpen ? (
        <Touchable label={title} onPress={onOpen}>
          {picture}
        </Touchable>
      ) : (
        picture
      )}
      <Fill style={styles.words}>
        <Text variant="label" tone={offer ? 'text' : 'muted'}>
          {title}
        </Text>
        {offer && (
          <Row spread>
            <Price fen={priceFen} />
            {!controls && <Text tone="muted">{`× ${quantity}`}</Text>}
          </Row>
        )}
        {changes.map((change) => (
          <Badge
            key={change}
            tone={offer ? 'warning' : 'danger'}
            label={notes[change]}
            style={styles.note}
          />
        ))}
        {controls}
      </Fill>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: space.md,
    paddingRight: space.lg,
    gap: space.md,
  },
  words: { gap: space.xs, alignSelf: 'center' },
  note: { alignSelf: 'flex-start', maxWidth: '100%' },
});
