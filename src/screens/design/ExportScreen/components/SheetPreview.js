// The sheets of a picture or a print, one at a time, drawn by the code that exports them.
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../components/IconButton.js';
import { Fill, Row } from '../../../../components/Row.js';
import { ErrorState, LoadingState } from '../../../../components/States.js';
import { Text } from '../../../../components/Text.js';
import { useIsWide } from '../../../../hooks/useIsWide.js';
import { makeStyles, radius, space } from '../../../../theme/index.js';

function usePicture(job, sheet) {
  const [state, setState] = useState({});
  const pixels = useIsWide() ? 1600 : 1100;
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    job.preview(sheet, { pixels, signal }).then(
      (uri) => setState({ uri }),
      (error) => signal.aborted || setState({ error }),
    );
    return () => controller.abort();
  }, [job, pixels, sheet]);
  return state;
}

export function SheetPreview({ job }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [wanted, setWanted] = useState(1);
  const total = job.sheets.length;
  const number = Math.min(wanted, total);
  const { uri, error } = usePicture(job, job.sheets[number - 1]);
  const waiting = error ? <ErrorState error={error} /> : <LoadingState />;

  return (
    <View style={styles.stage}>
      <Fill style={[styles.sheet, total > 1 && styles.abovePager]}>
        {uri ? (
          <Image
            accessible
            accessibilityLabel={t('export.preview')}
            source={uri}
            contentFit="contain"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          waiting
        )}
      </Fill>
      {total > 1 && (
        <Row style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label={t('export.previous')}
            disabled={number === 1}
            onPress={() => setWanted(number - 1)}
          />
          <Text variant="label" aria-live="polite">
            {t('export.page', { number, total })}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('export.next')}
            disabled={number === total}
            onPress={() => setWanted(number + 1)}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  stage: { flexGrow: 1, minHeight: 300, borderRadius: radius.card, backgroundColor: theme.stage },
  sheet: { margin: space.md },
  abovePager: { marginBottom: 0 },
  pager: { justifyContent: 'center' },
}));
