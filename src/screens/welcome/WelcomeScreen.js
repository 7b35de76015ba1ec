// The first screen: language, theme, and sign in or skip.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { LANGUAGE_NAMES } from '../../../core/text/languages.js';
import { Icon } from '../../components/Icon.js';
import { LanguageSheet } from '../../components/LanguageSheet.js';
import { Logo } from '../../components/Logo.js';
import { Text } from '../../components/Text.js';
import { ThemePicker } from '../../components/ThemePicker.js';
import { Touchable } from '../../components/Touchable.js';
import { useSheet } from '../../hooks/useSheet.js';
import { LOCAL_OWNER, useOwner } from '../../stores/ownerStore.js';
import { useSettings } from '../../stores/settingsStore.js';
import { BRAND, radius, space, TOUCH_SIZE } from '../../theme/index.js';

const finish = () => useSettings.setState({ welcomed: true });

export function WelcomeScreen() {
  const navigation = useNavigation();
  const { t, i18n } = useTranslation();
  const languages = useSheet();
  const isSignedIn = useOwner(({ owner }) => owner !== LOCAL_OWNER);
  const logoSize = Math.min(168, useWindowDimensions().height * 0.2);

  useEffect(() => {
    if (isSignedIn) finish();
  }, [isSignedIn]);

  return (
    <LinearGradient
      colors={BRAND.gradient}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={styles.fill}
    >
      {useIsFocused() && <StatusBar style="light" />}
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={styles.page}>
          <Touchable
            label={t('settings.language')}
            onPress={languages.open}
            style={styles.language}
          >
            <Icon name="language" size={18} tone="onOverlay" />
            <Text variant="label" tone="onOverlay">
              {LANGUAGE_NAMES[i18n.language]}
            </Text>
            <Icon name="chevron-down" size={16} tone="onOverlay" />
          </Touchable>
          <View style={styles.hero}>
            <Logo size={logoSize} />
            <Text role="heading" variant="display" tone="onOverlay" style={styles.name}>
              {t('system.name')}
            </Text>
            <Text tone="onOverlay" align="center">
              {t('welcome.tagline')}
            </Text>
          </View>
          <View style={styles.choices}>
            <ThemePicker tone="onOverlay" />
            <Touchable
              label={t('welcome.signIn')}
              onPress={() => navigation.navigate('SignIn')}
              style={styles.signIn}
            >
              <Text variant="strong" align="center" style={styles.signInLabel}>
                {t('welcome.signIn')}
              </Text>
            </Touchable>
            <Touchable label={t('welcome.skip')} onPress={finish} style={styles.skip}>
              <Text variant="strong" tone="onOverlay">
                {t('welcome.skip')}
              </Text>
              <Text variant="note" tone="onOverlay">
                {t('welcome.skipHint')}
              </Text>
            </Touchable>
          </View>
        </ScrollView>
      </SafeAreaView>
      <LanguageSheet {...languages.props} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, padding: space.lg + space.xs },
  language: {
    alignSelf: 'flex-end',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.round,
    backgroundColor: BRAND.veil,
  },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: space.xl },
  name: { marginTop: space.lg },
  choices: { width: '100%', maxWidth: 380, alignSelf: 'center', gap: space.sm },
  signIn: {
    minHeight: 52,
    marginTop: space.lg,
    paddingHorizontal: space.lg,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: BRAND.onGradient,
  },
  signInLabel: { color: BRAND.ink, fontSize: 16 },
  skip: { minHeight: 52, alignItems: 'center', justifyContent: 'center' },
});
