import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { type DeliveredPush, onPushReceived, openPush } from './push';

const DISPLAY_DURATION_MS = 10_000;

/** Stands in for the system's notification banner. */
export function PushBanner() {
  const [push, setPush] = useState<DeliveredPush | null>(null);

  useEffect(() => onPushReceived(setPush), []);

  useEffect(() => {
    if (push === null) return;
    const timer = setTimeout(() => setPush(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push]);

  if (push === null) return null;
  return (
    <Pressable
      role="button"
      testID="push-banner"
      style={styles.banner}
      onPress={() => {
        setPush(null);
        openPush(push);
      }}
    >
      <Text style={[styles.text, styles.title]}>{push.title}</Text>
      <Text style={styles.text}>{push.body}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 52,
    left: 8,
    right: 8,
    padding: 14,
    borderRadius: 20,
    backgroundColor: '#3a3f4a',
  },
  text: { color: '#ffffff', fontSize: 15, lineHeight: 20 },
  title: { fontWeight: '600' },
});
