import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

/** A phone that shows the studio scene under a thirds grid. */
export function MonitorIllustration(): ReactElement {
  return <Image source={require('@/assets/home-monitor.png')} style={styles.image} />;
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});
