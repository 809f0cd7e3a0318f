import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, spacing } from '../../constants';
import { useDevice } from '../../context';
import { createScanGate } from '../../services/field/scanGate';
import { Banner } from '../ui';

interface ViewfinderProps {
  /** Called once each time a code comes into view. */
  onScan(code: string): void;
  /** Draws a square to aim by. */
  sight?: boolean;
  style: StyleProp<ViewStyle>;
}

/** The camera, which runs only while its screen is in front. */
export function Viewfinder({ onScan, sight, style }: ViewfinderProps) {
  const { t } = useTranslation();
  const { CodeScanner, openSettings } = useDevice();
  const focused = useIsFocused();
  const [isNewScan] = useState(createScanGate);
  const [access, setAccess] = useState<'assumed' | 'denied' | 'inSettings'>('assumed');
  const onDenied = useCallback(() => setAccess('denied'), []);

  // Android's own question also leaves and re-enters the app, so only a visit to Settings counts.
  useEffect(() => {
    if (access !== 'inSettings') return;
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') setAccess('assumed');
    });
    return () => listener.remove();
  }, [access]);

  function onCode(code: string) {
    if (isNewScan(code, Date.now())) onScan(code);
  }

  if (access !== 'assumed') {
    return (
      <Banner
        tone="warning"
        icon="videocam-off-outline"
        title={t('common.allowInSettings')}
        message={t('field.scan.denied')}
        onPress={() => {
          setAccess('inSettings');
          openSettings();
        }}
      />
    );
  }
  return (
    <View style={[styles.frame, style]}>
      {focused && <CodeScanner onCode={onCode} onDenied={onDenied} />}
      {sight && <View style={styles.sight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.ink,
    overflow: 'hidden',
  },
  sight: {
    width: 248,
    height: 248,
    margin: spacing.md,
    borderWidth: 2,
    borderRadius: radius.dialog,
    borderColor: colors.onAccent,
    pointerEvents: 'none',
  },
});
