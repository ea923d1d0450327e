import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useCameraPermission } from '@/components/Camera/useCameraPermission';
import { Scanner } from '@/components/Scanner/Scanner';
import { IconButton } from '@/components/ui/IconButton';
import { SearchCard } from '@/components/ui/SearchCard';
import { sizes } from '@/styles/metrics';
import { text } from '@/text';

// Estimates, in points, of the margins and icons around the placeholder, and of one character.
const SURROUNDING_WIDTH = 165;
const CHARACTER_WIDTH = 7.4;

interface RecordSearchCardProps {
  columnLabels: string[];
  value: string;
  onChange(value: string): void;
  onScan(scannedText: string): string | undefined;
}

export function RecordSearchCard({ columnLabels, value, onChange, onScan }: RecordSearchCardProps) {
  const [isScanning, setIsScanning] = useState(false);
  const isCameraDenied = useCameraPermission().isDenied;
  const { width, fontScale } = useWindowDimensions();
  const placeholder = text.records.searchPlaceholder(columnLabels);
  const isPlaceholderFitting =
    placeholder.length * CHARACTER_WIDTH * fontScale <= width - SURROUNDING_WIDTH;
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
