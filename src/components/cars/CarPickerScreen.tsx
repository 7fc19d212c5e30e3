import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { searchCars } from '../../guidance/carSearch';
import { formatModelName, joinParts } from '../../i18n/formatters';
import { getBrand, getVehicleCatalog } from '../../services/catalog';
import type { Brand, Model } from '../../types/vehicle';
import { ActionButton } from '../ui/ActionButton';
import { ListRow } from '../ui/ListRow';
import { LongList } from '../ui/LongList';
import { Notice } from '../ui/Notice';
import { ScreenFrame } from '../ui/ScreenFrame';
import { SearchField } from '../ui/SearchField';
import { BrandLogo } from './BrandLogo';

interface Props {
  title: string;
  /** Starts on this brand's model list. */
  initialBrand?: Brand;
  onSelect: (model: Model) => void;
  /** Replaces leaving the route when going back from the brand list. */
  onCancel?: () => void;
}

/** The brand list, then the brand's model list. */
export function CarPickerScreen({ title, initialBrand, onSelect, onCancel }: Props): ReactNode {
  const { fuel, picker } = useDisplay().strings;
  const [brand, setBrand] = useState(initialBrand ?? null);
  const [query, setQuery] = useState('');

  function showBrand(nextBrand: Brand | null): void {
    setBrand(nextBrand);
    setQuery('');
  }

  function renderRow({ item }: { item: Brand | Model }): ReactElement {
    return 'brandId' in item ? (
      <ListRow
        testID={`model-${item.id}`}
        leading={!brand && <BrandLogo brand={getBrand(item)} />}
        title={brand ? item.name : formatModelName(item)}
        subtitle={joinParts([
          item.fuelTypes.map((fuelType) => fuel[fuelType]).join(', '),
          picker.years(item.years.from, item.years.to),
        ])}
        onPress={() => onSelect(item)}
      />
    ) : (
      <ListRow
        testID={`brand-${item.id}`}
        leading={<BrandLogo brand={item} />}
        title={item.name}
        onPress={() => showBrand(item)}
      />
    );
  }

  return (
    <ScreenFrame
      key={brand?.id}
      hasOwnScrolling
      title={title}
      subtitle={brand ? picker.chooseModel(brand.name) : picker.chooseBrand}
      onBack={brand ? () => showBrand(null) : onCancel}
      footer={
        <ActionButton
          variant="outlined"
          label={picker.unlisted}
          onPress={() => router.navigate('/lights')}
        />
      }
    >
      <SearchField
        label={brand ? picker.searchModels : picker.searchBrands}
        value={query}
        onChangeText={setQuery}
      />
      <LongList
        filterKey={query}
        data={searchCars(getVehicleCatalog(), brand, query)}
        renderItem={renderRow}
        ListEmptyComponent={<Notice isAlert>{picker.noMatch}</Notice>}
      />
    </ScreenFrame>
  );
}
