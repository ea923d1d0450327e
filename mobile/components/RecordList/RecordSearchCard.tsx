import { useState } from 'react';

import { useCameraPermission } from '@/components/Camera/useCameraPermission';
import { Scanner } from '@/components/Scanner/Scanner';
import { IconButton } from '@/components/ui/IconButton';
import { SearchCard } from '@/components/ui/SearchCard';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { sizes } from '@/styles/metrics';
import { text } from '@/text';

const MAX_PLACEHOLDER_LENGTH = 26;

interface RecordSearchCardProps {
  columnLabels: string[];
  value: string;
  onChange(value: string): void;
  onScan(scannedText: string): string | undefined;
}

export function RecordSearchCard({ columnLabels, value, onChange, onScan }: RecordSearchCardProps) {
  const [isScanning, setIsScanning] = useState(false);
  const isCameraDenied = useCameraPermission().isDenied;
  const { isNarrow } = useScreenLayout();
  const placeholder = text.records.searchPlaceholder(columnLabels);
  const isPlaceholderFitting = !isNarrow && placeholder.length <= MAX_PLACEHOLDER_LENGTH;
  return (
    <SearchCard
      label={text.records.search}
      placeholder={isPlaceholderFitting ? placeholder : undefined}
      value={value}
      onChange={onChange}
    >
      <IconButton
        variant="tinted"
        icon="barcode-outline"
        label={text.records.scan}
        size={sizes.input}
        isDisabled={isCameraDenied}
        onPress={() => setIsScanning(true)}
      />
      <Scanner isVisible={isScanning} onScan={onScan} onClose={() => setIsScanning(false)} />
    </SearchCard>
  );
}
