import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText } from '@/components/ui/AppText';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Emblem } from '@/components/ui/Emblem';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { useStyles } from '@/context/ThemeContext';
import { sizes, spacing } from '@/styles/metrics';
import { text } from '@/text';

import { BlockedBanner } from './BlockedBanner';
import { createStyles } from './LockScreen.styles';
import { PasswordField } from './PasswordField';
import { useLockScreen } from './useLockScreen';

/** Room between the caret and the keyboard for an error line and the Unlock button. */
const KEYBOARD_CLEARANCE = 2 * sizes.button + spacing.xxl;
const BRAND_HEIGHT_RATIO = 0.48;

export function LockScreen() {
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  const { isLandscape, insets, sideMargin, bottomMargin } = useScreenLayout();
  const { check, isBiometricsOffered, unlockWithPassword, unlockWithBiometrics } = useLockScreen();

  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={isLandscape ? spacing.xxl : KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={[styles.content, isLandscape && styles.landscapeContent]}
    >
      <BrandGradient
        style={[
          styles.brand,
          isLandscape ? styles.landscapeBrand : styles.portraitBrand,
          { minHeight: height * BRAND_HEIGHT_RATIO },
          { paddingTop: insets.top + spacing.xxl, paddingLeft: insets.left + spacing.xl },
        ]}
      >
        <Emblem />
        <AppText role="heading" variant="screenTitle" color="onHeader" style={styles.appName}>
          {text.common.appName}
        </AppText>
        <AppText color="onHeader" isCentered>
          {text.lock.instruction}
        </AppText>
      </BrandGradient>

      <View
        style={[
          styles.form,
          { paddingBottom: bottomMargin },
          isLandscape ? [styles.landscapeForm, { paddingRight: sideMargin }] : styles.portraitForm,
        ]}
      >
        <Card isRaised style={styles.card}>
          {check.isBlocked && <BlockedBanner secondsLeft={check.blockedSeconds} />}
          <PasswordField
            label={text.lock.password}
            returnKeyType="go"
            onSubmitEditing={() => void unlockWithPassword()}
            {...check.fieldProps}
          />
          <Button
            label={text.lock.unlock}
            isBusy={check.isChecking}
            isDisabled={check.isBlocked}
            onPress={() => void unlockWithPassword()}
          />
          {isBiometricsOffered && (
            <Button
              variant="plain"
              icon="finger-print"
              label={text.lock.useBiometrics}
              isDisabled={check.isBlocked}
              onPress={() => void unlockWithBiometrics()}
              style={styles.biometricsButton}
            />
          )}
        </Card>
      </View>
    </KeyboardAwareScrollView>
  );
}
