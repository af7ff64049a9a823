import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { useInputProps } from '@/components/ui/use-input-props';

export function SearchField({ query, onChange }: { query: string; onChange: (query: string) => void }): ReactElement {
  const inputProps = useInputProps();
  return (
    <View className="min-h-touch flex-row items-center gap-2 rounded-full bg-control pl-3.5">
      <Icon name="search" size={18} color="secondary" />
      <TextInput
        {...inputProps}
        aria-label="Search templates"
        placeholder="Search templates"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChangeText={onChange}
      />
      {query !== '' && (
        <IconButton icon="close-circle" label="Clear search" variant="plain" onPress={() => onChange('')} />
      )}
    </View>
  );
}
