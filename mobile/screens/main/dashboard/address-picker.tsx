import { deliveryApi } from '@fieldops/domain/api/delivery';
import type { Address } from '@fieldops/domain/catalog';
import { type ReactElement, useState } from 'react';
import { type PickerOption, SearchPicker } from '@/components/search-picker';
import { useServerList } from '@/hooks/use-server';
import { pointWords } from './task-words';

interface AddressPickerProps {
  onPick(address: Address): void;
  onClose(): void;
}

export function AddressPicker({ onPick, onClose }: AddressPickerProps): ReactElement {
  const [search, setSearch] = useState('');
  const list = useServerList(deliveryApi.addresses, { query: { search } }, ({ addresses }) =>
    addresses.map((found) => ({
      ...found,
      id: found.address,
      title: found.address,
      detail: pointWords(found.lat, found.lng),
    })),
  );
  return (
    <SearchPicker<Address & PickerOption>
      title="Find an address"
      placeholder="Street or number"
      list={list}
      onSearch={setSearch}
      onPick={onPick}
      onClose={onClose}
    />
  );
}
