import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import type { RankingFilters } from '../../api/rankings';
import { Chip } from '../../components/Chip';
import { OptionSheet, type SheetOption } from '../../components/OptionSheet';
import { type Option, SegmentedControl } from '../../components/SegmentedControl';
import { Row } from '../../components/Stack';

const ORDER_OPTIONS: Option<RankingFilters['order']>[] = [
  { value: 'top', label: 'Top scores' },
  { value: 'rising', label: 'Rising' },
  { value: 'falling', label: 'Falling' },
];

const SIZE_OPTIONS: SheetOption<NonNullable<RankingFilters['size']>>[] = [
  { value: 'large', label: 'Large', description: 'Worth $10B or more' },
  { value: 'mid', label: 'Mid-sized', description: 'Worth $2B to $10B' },
  { value: 'small', label: 'Small', description: 'Worth under $2B' },
];

interface Props {
  filters: RankingFilters;
  sectors: readonly string[];
  onChange: (filters: RankingFilters) => void;
}

export function RankingFilterBar({ filters, sectors, onChange }: Props) {
  return (
    <>
      <SegmentedControl
        options={ORDER_OPTIONS}
        value={filters.order}
        onChange={(order) => onChange({ ...filters, order })}
      />
      <Row gap="sm">
        <FilterChip
          title="Sector"
          anyLabel="All sectors"
          options={sectors.map((sector) => ({ value: sector, label: sector }))}
          value={filters.sector}
          onChange={(sector) => onChange({ ...filters, sector })}
        />
        <FilterChip
          title="Company size"
          anyLabel="Any size"
          options={SIZE_OPTIONS}
          value={filters.size}
          onChange={(size) => onChange({ ...filters, size })}
        />
      </Row>
    </>
  );
}

interface FilterChipProps<Value extends string> {
  title: string;
  /** The label of the option that removes the filter. */
  anyLabel: string;
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function FilterChip<Value extends string>({
  title,
  anyLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? value ?? anyLabel;
  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        trailingIcon={ChevronDown}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | ''>
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[{ value: '', label: anyLabel }, ...options]}
        value={value ?? ''}
        onSelect={(selected) => onChange(selected === '' ? undefined : selected)}
      />
    </>
  );
}
