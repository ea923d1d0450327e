import type { LookupOption } from '@rowpad/protocol/record';
import { formatNumber } from '@rowpad/protocol/values/number';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { useFormatter } from '@/context/FormatterContext';
import { useStyles, useTheme } from '@/context/ThemeContext';
import { filterLookupOptions, getFoldedTexts } from '@/editor/lookupSearch';
import { MAX_FONT_SCALE } from '@/styles/typography';
import { text } from '@/text';

import { createOptionPickerStyles } from './OptionPicker.styles';

const OPTION_SCHEMA = { label: 'text', value: 'value' };
const LIST_PROPS = { keyboardShouldPersistTaps: 'handled', initialNumToRender: 16 } as const;

export interface OptionPickerProps {
  title: string;
  value: string | null;
  /** Null while a lookup's options are not known. */
  options: LookupOption[] | null;
  isLoading?: boolean;
  onRetry?(): void;
  /** Null clears the value. */
  onSelect(option: LookupOption | null): void;
  onClose(): void;
}

export function OptionPicker(props: OptionPickerProps) {
  const { title, value, options, isLoading, onRetry, onSelect, onClose } = props;
  const styles = useStyles(createOptionPickerStyles);
  const { separators } = useFormatter();
  const { sideMargin, bottomMargin } = useScreenLayout();
  const count = options && formatNumber(String(options.length), separators);
  const margins = { marginHorizontal: sideMargin, marginBottom: bottomMargin };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen
        title={title}
        subtitle={count ? text.editor.options.count(count) : undefined}
        onBack={onClose}
        headerActions={
          value !== null && (
            <Button
              label={text.editor.controls.clear}
              variant="plain"
              color="onHeader"
              onPress={() => onSelect(null)}
            />
          )
        }
      >
        <View style={[styles.container, margins]}>
          {options && <OptionList options={options} value={value} onSelect={onSelect} />}
          {!options && isLoading && <SkeletonList />}
          {!options && !isLoading && (
            <EmptyState
              icon="cloud-offline-outline"
              tone="warning"
              title={text.common.offline}
              message={text.editor.options.notCached}
              action={onRetry && { label: text.common.tryAgain, onPress: onRetry }}
            />
          )}
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

type OptionListProps = Pick<OptionPickerProps, 'value' | 'onSelect'> & { options: LookupOption[] };

/** The picker is always open and its own button is hidden: the control's box opens this screen. */
function OptionList({ options, value, onSelect }: OptionListProps) {
  const styles = useStyles(createOptionPickerStyles);
  const { colors, isDark } = useTheme();
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  const matches = useMemo(
    () => filterLookupOptions(options, deferredSearch),
    [options, deferredSearch],
  );
  // Folds after the first frame, so that neither opening nor the first keystroke waits for it.
  useEffect(() => void getFoldedTexts(options), [options]);
  const emptyMessage = options.length > 0 ? text.editor.options.noMatch : text.editor.options.none;
  return (
    <DropDownPicker
      open
      setOpen={ignoreUpdate}
      value={value}
      setValue={ignoreUpdate}
      items={matches}
      schema={OPTION_SCHEMA}
      onSelectItem={(item) => onSelect(matches.find((it) => it.value === item.value) ?? null)}
      listMode="FLATLIST"
      flatListProps={LIST_PROPS}
      dropDownDirection="BOTTOM"
      disableBorderRadius={false}
      itemSeparator
      itemProps={{ accessibilityRole: 'button' }}
      TickIconComponent={SelectedIcon}
      translation={{ NOTHING_TO_SHOW: emptyMessage }}
      searchable
      disableLocalSearch
      onChangeSearchText={setSearch}
      searchPlaceholder={text.editor.options.search}
      searchPlaceholderTextColor={colors.secondaryText}
      searchTextInputProps={{
        maxFontSizeMultiplier: MAX_FONT_SCALE,
        'aria-label': text.editor.options.search,
        autoCorrect: false,
        autoCapitalize: 'none',
        returnKeyType: 'search',
        disableFullscreenUI: true,
        keyboardAppearance: isDark ? 'dark' : 'light',
      }}
      props={{ style: styles.hiddenButton }}
      containerStyle={styles.container}
      dropDownContainerStyle={styles.card}
      searchContainerStyle={styles.searchRow}
      searchTextInputStyle={styles.searchInput}
      textStyle={styles.text}
      listItemContainerStyle={styles.option}
      selectedItemContainerStyle={styles.selectedOption}
      selectedItemLabelStyle={styles.selectedText}
      itemSeparatorStyle={styles.separator}
      listMessageTextStyle={styles.message}
    />
  );
}

function ignoreUpdate(): void {}

function SelectedIcon() {
  return (
    <View aria-label={text.editor.options.selected}>
      <Icon name="checkmark" color="successText" />
    </View>
  );
}
