import { StyleSheet } from 'react-native';

import { BrandGradient } from '@/components/ui/BrandGradient';
import { Emblem } from '@/components/ui/Emblem';

/** What the app switcher shows in place of the records. */
export function PrivacyCover() {
  return (
    <BrandGradient testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Emblem />
    </BrandGradient>
  );
}

const styles = StyleSheet.create({ cover: { alignItems: 'center', justifyContent: 'center' } });
