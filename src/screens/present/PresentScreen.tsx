import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ConnectionBanner } from '../../components/ConnectionBanner';
import { IconButton } from '../../components/IconButton';
import { LiveChip } from '../../components/liveCount/LiveChip';
import { Screen } from '../../components/Screen';
import { ResponderAccessWarning } from '../../components/sharing/ResponderAccessWarning';
import { ResponderQrCode } from '../../components/sharing/ResponderQrCode';
import { Text } from '../../components/Text';
import { HEADER_GRADIENT } from '../../config/colors';
import { READABLE_COLUMN, SPACING } from '../../config/layout';
import { useFormLocalId } from '../../context/FormContext';
import { useCountWatch } from '../../hooks/alerts/useCountWatch';
import { useFormCount } from '../../hooks/alerts/useFormCount';
import { useForm } from '../../hooks/forms/useForm';
import { PresentCount } from './PresentCount';

const COUNT_TO_QR_CODE_RATIO = 0.26;
const LARGE_QR_CODE_SIZE = 440;

/** The QR code with the live count, for a classroom or a door. It keeps the screen awake. */
export function PresentScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localId = useFormLocalId();
  const { info } = useForm();
  const count = useFormCount(localId);
  useCountWatch(localId);
  // Releasing the lock rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const qrCodeSize = Math.round(
    isLandscape ? Math.min(width * 0.48, height * 0.7) : Math.min(width * 0.82, height * 0.44),
  );
  const isLargeScreen = qrCodeSize >= LARGE_QR_CODE_SIZE;

  const heading = (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant={isLargeScreen ? 'count' : 'screenTitle'}
        color="onGradient"
        numberOfLines={isLargeScreen ? 4 : 2}
        maxFontSizeMultiplier={1.2}
        style={styles.centeredText}
      >
        {info.title || t('common.untitledForm')}
      </Text>
      <Text color="onGradientSecondary" style={styles.centeredText}>
        {t('liveCount.present.scanToRespond')}
      </Text>
    </View>
  );

  return (
    <Screen>
      <LinearGradient {...HEADER_GRADIENT} style={StyleSheet.absoluteFill} />
      <StatusBar style="light" />
      <View style={styles.topBar}>
        <IconButton
          icon="close"
          iconSize={26}
          color="onGradient"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        {count && <LiveChip localId={localId} />}
      </View>
      <ConnectionBanner offlineMessage={t('liveCount.present.offline')} />
      <View style={styles.warning}>
        <ResponderAccessWarning />
      </View>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[styles.content, isLandscape && styles.landscapeContent]}
      >
        {!isLandscape && heading}
        <ResponderQrCode size={qrCodeSize} />
        <View style={isLandscape && styles.sidePane}>
          {isLandscape && heading}
          <PresentCount fontSize={qrCodeSize * COUNT_TO_QR_CODE_RATIO} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  warning: { ...READABLE_COLUMN, paddingHorizontal: SPACING.lg },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xl,
  },
  landscapeContent: { flexDirection: 'row' },
  sidePane: { width: '42%', gap: SPACING.xl },
  heading: { alignSelf: 'stretch', gap: SPACING.xs },
  centeredText: { textAlign: 'center' },
});
