import { getKeyFields } from '@rowpad/protocol/formFields';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { EvaluatedRecord } from '@/editor/EditEvaluator';
import { ANIMATION_DURATION_MS, spacing } from '@/styles/metrics';

import { ControlView } from './controls/ControlView';
import type { ControlProps } from './FormScope';
import { usePage } from './PageContext';

/** Leaves out what cannot be used: a read-only form's writing buttons, and a key not yet assigned. */
function isControlShown({ scope, control }: ControlProps, record: EvaluatedRecord): boolean {
  const { action, readOnly, field } = control;
  const isUnusableButton = scope.isReadOnly && action && action !== 'prev' && action !== 'next';
  const isUnassignedKey =
    readOnly &&
    getKeyFields(record.form).some((it) => it === field && !record.evaluator.getFieldValue(it));
  return record.evaluator.isVisible(control) && !isUnusableButton && !isUnassignedKey;
}

interface ControlSlotProps extends ControlProps {
  /** Takes one of the card's two columns. */
  isHalfWidth?: boolean;
}

/** Shows and hides one control, and scrolls to it when it is the first that fails. */
export const ControlSlot = memo(function ControlSlot(props: ControlSlotProps) {
  const { scope, control, isHalfWidth } = props;
  const { form } = scope;
  const { scrollToView } = usePage();
  const viewRef = useRef<View>(null);
  const isShown = useStore(form.store, ({ record }) => isControlShown(props, record));
  const isRevealed = useStore(form.store, (state) => state.revealedControlId === control.id);

  useEffect(() => {
    if (!isRevealed) return undefined;
    // The control's page may have mounted in this commit, and has a layout from the next frame.
    const frameId = requestAnimationFrame(() => {
      if (viewRef.current) scrollToView(viewRef.current);
      form.finishReveal();
    });
    return () => cancelAnimationFrame(frameId);
  }, [isRevealed, form, scrollToView]);

  if (!isShown) return null;
  const hasNoLabelAbove = ['button', 'checkbox', 'formula'].includes(control.type);
  return (
    <Animated.View
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS / 2)}
      layout={LinearTransition.duration(ANIMATION_DURATION_MS)}
      style={[
        styles.slot,
        isHalfWidth && styles.halfWidth,
        hasNoLabelAbove && styles.bottomAligned,
      ]}
    >
      <View ref={viewRef} collapsable={false}>
        <ControlView scope={scope} control={control} />
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  slot: { width: '100%', paddingHorizontal: spacing.sm, paddingVertical: 7 },
  halfWidth: { width: '50%' },
  bottomAligned: { justifyContent: 'flex-end' },
});
