// The card of a sign-in step, under the logo and a line that says what to do.
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../../components/Card.js';
import { Logo } from '../../../../components/Logo.js';
import { Text } from '../../../../components/Text.js';
import { space } from '../../../../theme/index.js';

export function StepCard({ title, message, children }) {
  return (
    <Card form>
      <View style={styles.intro}>
        <Logo size={56} />
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </Text>
        <Text variant="subtitle" tone="muted" align="center" style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: space.xs, paddingTop: space.xs },
  title: { marginTop: space.sm },
  message: { alignSelf: 'stretch' },
});
