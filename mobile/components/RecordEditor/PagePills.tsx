import { getControlFields } from '@rowpad/protocol/formFields';
import { useEffect, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getInputName } from '@/editor/inputValues';
import type { PageLayout } from '@/editor/pageLayout';
import type { RecordForm } from '@/editor/RecordForm';
import { spacing } from '@/styles/metrics';
import { text } from '@/text';

const ERROR_MARK = {
  icon: 'alert-circle',
  iconColor: 'errorText',
  accessibilityHint: text.editor.pages.hasErrors,
} as const;
const COMPLETE_MARK = {
  icon: 'checkmark-circle',
  accessibilityHint: text.editor.pages.complete,
} as const;

interface PagePillsProps {
  form: RecordForm;
  pages: PageLayout[];
  position: number;
  onSelect(position: number): void;
}

/** Marks a page that shows an error, and an earlier page that breaks no rule. */
export function PagePills({ form, pages, position, onSelect }: PagePillsProps) {
  const { errors } = useFormState({ control: form.inputs.control });
  const arePagesValid = useStore(
    form.store,
    useShallow(({ issues }) =>
      pages.map(({ pageIndex }) => issues.every(({ control }) => control.pageIndex !== pageIndex)),
    ),
  );
  const scrollRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const [viewWidth, setViewWidth] = useState(0);
  const pageCount = pages.length;
  useEffect(() => {
    const pillCentre = (contentWidth * (position + 0.5)) / pageCount;
    scrollRef.current?.scrollTo({ x: Math.max(0, pillCentre - viewWidth / 2) });
  }, [position, pageCount, contentWidth, viewWidth]);

  const options = pages.map(({ pageControl, controls, sections }, index) => {
    const hasError = [...controls, ...sections.flatMap(({ totals }) => totals)]
      .flatMap(getControlFields)
      .some((field) => errors[getInputName(field)]);
    return {
      value: index,
      label: pageControl?.label || text.editor.pages.untitled(index + 1),
      ...(index < position && arePagesValid[index] && COMPLETE_MARK),
      ...(hasError && ERROR_MARK),
    };
  });
  return (
    <Card isRaised isFlush style={styles.card}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        contentContainerStyle={styles.growing}
      >
        <View style={styles.growing}>
          <SegmentedControl
            role="tab"
            label={text.editor.pages.label}
            options={options}
            value={position}
            onChange={onSelect}
          />
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.xs + 2 }, growing: { flexGrow: 1 } });
