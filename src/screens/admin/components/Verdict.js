// The operator's two answers to a case. Each choice holds a Button's props.
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button.js';
import { Row } from '../../../components/Row.js';
import { useAction } from '../../../hooks/useAction.js';

export function Verdict({ choices }) {
  const [run, busy] = useAction((decide) => decide());
  return (
    <Row wrap>
      {choices.map(({ onPress, ...button }) => (
        <Button
          key={button.label}
          compact
          disabled={busy}
          onPress={() => run(onPress)}
          style={styles.choice}
          {...button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, minWidth: '40%' } });
