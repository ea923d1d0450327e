import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/styles/metrics';
import type { Theme } from '@/styles/theme';

const CARD_OVERLAP = 64;
const MAX_CARD_WIDTH = 440;

export function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flexGrow: 1 },
    landscapeContent: { flexDirection: 'row' },
    brand: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingRight: spacing.xl,
    },
    portraitBrand: {
      paddingBottom: CARD_OVERLAP + spacing.xxl,
      borderBottomLeftRadius: radii.header,
      borderBottomRightRadius: radii.header,
    },
    landscapeBrand: { flex: 2, paddingBottom: spacing.xxl },
    appName: { marginTop: spacing.md, fontSize: 28, lineHeight: 36 },
    form: { alignItems: 'center', paddingHorizontal: spacing.xl },
    portraitForm: { marginTop: -CARD_OVERLAP },
    landscapeForm: { flex: 3, justifyContent: 'center', paddingTop: spacing.md },
    card: { width: '100%', maxWidth: MAX_CARD_WIDTH, padding: spacing.xxl },
    biometricsButton: { marginVertical: -spacing.sm },
  });
}
